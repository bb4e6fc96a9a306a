import { useEffect, useEffectEvent } from 'react';

import type { ArCameraViewProps } from './ar-service';
import type { WebXrTracker } from './webxr-tracker.web';

// The browser draws the camera behind the page. These rules clear the backgrounds of the view's
// ancestors, and hide the inactive tabs that those backgrounds covered.
const TRANSPARENT_PAGE_CSS = `
:has(#webxr-camera-view) { background: transparent !important; }
:has(#webxr-camera-view) > :not(:has(#webxr-camera-view)) > [aria-hidden='true'] { opacity: 0; }
`;

export function WebXrCameraView({
  tracker,
  anchorPosition,
  onFrame,
  onError,
  onEnd,
}: ArCameraViewProps & { tracker: WebXrTracker }) {
  const { session } = tracker;
  const notifyEnd = useEffectEvent(onEnd);
  const drawFrame = useEffectEvent((xrFrame: XRFrame) => {
    try {
      const { frame, target } = tracker.readFrame(xrFrame, anchorPosition);
      onFrame(frame, target);
    } catch (error) {
      onError(error);
    }
  });

  useEffect(() => {
    let requestId = session.requestAnimationFrame(function handleFrame(_timeMs, xrFrame) {
      requestId = session.requestAnimationFrame(handleFrame);
      drawFrame(xrFrame);
    });
    const handleEnd = () => notifyEnd();
    session.addEventListener('end', handleEnd);
    return () => {
      session.cancelAnimationFrame(requestId);
      session.removeEventListener('end', handleEnd);
    };
  }, [session]);

  return <style id="webxr-camera-view">{TRANSPARENT_PAGE_CSS}</style>;
}
