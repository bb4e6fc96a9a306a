import type { RefObject } from 'react';

import type { CameraController } from './camera-controller';

type DesktopInputHook = (viewRef: RefObject<unknown>, camera: CameraController) => void;

/** Phones have no wheel or arrow keys; see use-desktop-input.web.ts. */
export const useDesktopInput: DesktopInputHook = () => undefined;
