/** For a response whose URL changes with its content. */
export function getImmutableCacheControl(cacheScope: 'public' | 'private'): string {
  return `${cacheScope}, max-age=31536000, immutable`;
}
