/** Worklets on phones, but plain functions in the web builds of the libraries that Jest loads. */
const LIBRARY_WORKLETS = ['scheduleOnRN', 'cancelAnimation', 'withTiming'];

const isOwnWorklet = (value) =>
  value?.__workletHash && value.__initData?.location?.includes('node_modules') === false;

/** The project's worklets among `values`, their properties, and everything that they capture. */
export function collectWorklets(values: unknown[]) {
  const worklets = new Set(
    values.flatMap((value) => [value, ...Object.values(value ?? {})]).filter(isOwnWorklet),
  );
  for (const worklet of worklets) {
    worklet.__closure?.filter(isOwnWorklet).forEach((captured) => worklets.add(captured));
  }
  return [...worklets];
}

/**
 * Finds captures that work in a browser and fail on a phone: a plain function that the worklet
 * calls, and a variable that was still undefined when the worklet copied it.
 */
export function findUnusableCaptures(worklet): string[] {
  const { code } = worklet.__initData;
  const names = /\[([^[\]]*)\]\s*=\s*this\.__closure/.exec(code)?.[1].split(',') ?? [];
  return (worklet.__closure ?? []).flatMap((value, index) => {
    const name = names[index].trim();
    const isPlainFunction =
      typeof value === 'function' && !value.__workletHash && !LIBRARY_WORKLETS.includes(name);
    const isCalled = new RegExp(`\\b${name}\\(`).test(code);
    return value === undefined || (isPlainFunction && isCalled) ? [`${worklet.name}: ${name}`] : [];
  });
}
