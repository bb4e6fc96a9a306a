// Android's BackHandler for browsers. A page cannot cancel Back, so the screen's history entry is
// duplicated, and Back lands on the first copy: the sentinel. Removing the copy when a sheet closes
// would race with React Navigation's own pushes, so an unused sentinel is skipped instead.

/** Lets React Navigation first push or pop the entry of a screen that has just gained focus. */
const REGISTRATION_DELAY_MS = 150;

const handlers = new Set<() => void>();
/** React Navigation's `history.state.id` of each entry that has a sentinel. */
const guardedEntryIds = new Set<string | undefined>();

/** Calls `handler` in place of leaving the screen. Returns a function that removes it. */
export function addBackHandler(handler: () => void): () => void {
  const timer = setTimeout(() => {
    handlers.add(handler);
    addSentinel();
  }, REGISTRATION_DELAY_MS);
  return () => {
    clearTimeout(timer);
    handlers.delete(handler);
  };
}

function getHistoryState(): { id?: string; isSentinel?: boolean } {
  return (history.state as object | null) ?? {};
}

function addSentinel(): void {
  const { id } = getHistoryState();
  if (guardedEntryIds.has(id)) return;
  guardedEntryIds.add(id);
  history.replaceState({ id, isSentinel: true }, '');
  history.pushState({ id }, '');
}

function handlePopState(event: PopStateEvent): void {
  const { id, isSentinel } = getHistoryState();
  if (!isSentinel) return;
  // React Navigation must not take the sentinel for the end of its own traversal.
  event.stopImmediatePropagation();
  const handler = [...handlers].at(-1);
  if (handler) {
    history.forward();
    handler();
  } else {
    guardedEntryIds.delete(id);
    history.replaceState({ id }, '');
    history.back();
  }
}

window.addEventListener('popstate', handlePopState, { capture: true });
