export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('error', (event) => void listener(event.error ?? event.message), options);
  window.addEventListener('unhandledrejection', (event) => void listener(event.reason), options);
  return () => controller.abort();
}
