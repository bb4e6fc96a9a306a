import { useEffect, useState } from 'react';

import { ConfirmDialog } from '../ui/confirm-dialog';

async function isScriptMissing(url: string): Promise<boolean> {
  const response = await fetch(url, { method: 'HEAD', cache: 'no-store' }).catch(() => undefined);
  return response?.status === 404;
}

/**
 * Offers a reload when a deploy has removed a lazy chunk of the running version. It asks first,
 * because a reload discards typed text and the chunk may only have been prefetched.
 */
export function UpdatePrompt() {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    function handleError({ target }: Event) {
      if (!(target instanceof HTMLScriptElement)) return;
      void isScriptMissing(target.src).then((isMissing) => isMissing && setIsOpen(true));
    }
    // A script's error event does not bubble.
    window.addEventListener('error', handleError, { capture: true });
    return () => window.removeEventListener('error', handleError, { capture: true });
  }, []);

  // Mounted only while open, so that its portal follows those of the app's own modals.
  if (!isOpen) return null;
  return (
    <ConfirmDialog
      isOpen
      title="Tornado Radar was updated"
      message="Reload to open the rest of the app. Your saved moments and settings are kept."
      confirmLabel="Reload"
      cancelLabel="Not now"
      onConfirm={() => window.location.reload()}
      onCancel={() => setIsOpen(false)}
    />
  );
}
