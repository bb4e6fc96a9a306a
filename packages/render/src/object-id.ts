const objectIds = new WeakMap<object, number>();
let nextObjectId = 1;

/** A number that stands for an object's identity in a cache key; 0 for an absent object. */
export function getObjectId(object: object | null | undefined): number {
  if (!object) return 0;
  const id = objectIds.get(object) ?? nextObjectId++;
  objectIds.set(object, id);
  return id;
}
