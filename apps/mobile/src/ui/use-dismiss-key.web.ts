import { useEffect, useEffectEvent } from 'react';

import { addBackHandler } from './browser-back.web';

const activeListeners: unknown[] = [];

/** While `isActive`, Escape and the browser's Back call `onDismiss`. The latest active caller wins. */
export function useDismissKey(isActive: boolean, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    if (!isActive) return;
    function handleKeyDown(event: KeyboardEvent) {
      if (event.key === 'Escape' && activeListeners.at(-1) === handleKeyDown) dismiss();
    }
    activeListeners.push(handleKeyDown);
    // Text inputs stop key events from bubbling, so the listener runs in the capture phase.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    const removeBackHandler = addBackHandler(() => dismiss());
    return () => {
      activeListeners.splice(activeListeners.indexOf(handleKeyDown), 1);
      document.removeEventListener('keydown', handleKeyDown, { capture: true });
      removeBackHandler();
    };
  }, [isActive]);
}
