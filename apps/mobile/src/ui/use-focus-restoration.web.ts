import { useLayoutEffect } from 'react';

/** When an overlay closes, returns the keyboard focus to the control that opened it. */
export function useFocusRestoration(isOpen: boolean): void {
  useLayoutEffect(() => {
    const opener = document.activeElement;
    if (!isOpen || !(opener instanceof HTMLElement)) return;
    // The opener stays inert until the sheet host has rendered again.
    return () => void requestAnimationFrame(() => opener.focus({ preventScroll: true }));
  }, [isOpen]);
}
