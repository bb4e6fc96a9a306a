import { createElement } from 'react';

import type { ArService } from './ar-service';
import { WebXrCameraView } from './webxr-camera-view.web';
import { createWebXrTracker } from './webxr-tracker.web';

/** Browsers differ in which of these reports a refused permission. */
const PERMISSION_ERROR_NAMES = ['NotAllowedError', 'SecurityError', 'NotSupportedError'];

export function createArService(): ArService | undefined {
  const { xr } = navigator;
  if (!xr) return undefined;
  return {
    isSupported: () => xr.isSessionSupported('immersive-ar'),
    async requestSession() {
      const session = await requestXrSession(xr);
      if (!session) return 'cameraDenied';
      // end() rejects if the browser has already ended the session.
      const endSession = () => void session.end().catch(() => undefined);
      try {
        const tracker = await createWebXrTracker(session);
        return {
          CameraView: (props) => createElement(WebXrCameraView, { ...props, tracker }),
          endSession,
        };
      } catch (error) {
        endSession();
        throw error;
      }
    },
  };
}

async function requestXrSession(xr: XRSystem): Promise<XRSession | undefined> {
  try {
    return await xr.requestSession('immersive-ar', {
      requiredFeatures: ['hit-test', 'dom-overlay'],
      optionalFeatures: ['anchors'],
      // The whole page is the overlay, so sheets and dialogs also work in AR.
      domOverlay: { root: document.body },
    });
  } catch (error) {
    if (error instanceof DOMException && PERMISSION_ERROR_NAMES.includes(error.name))
      return undefined;
    throw error;
  }
}
