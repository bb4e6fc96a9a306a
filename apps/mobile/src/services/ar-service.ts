// World space is right-handed, in metres, with y up. Matrices are column-major.
import type { Gl } from '@tornado/render/volume/gl';
import type { VolumeFrame } from '@tornado/render/volume/volume-scene';
import type { ReadonlyMat4 } from 'gl-matrix';
import type { ComponentType } from 'react';

export type WorldPosition = [x: number, y: number, z: number];

export type TrackingStatus =
  | 'initializing'
  | 'tracking'
  | 'excessiveMotion'
  | 'insufficientFeatures'
  | 'insufficientLight'
  | 'interrupted'
  | 'lost';

export interface ArPose {
  viewMatrix: ReadonlyMat4;
  projectionMatrix: ReadonlyMat4;
  /** Where the view's centre ray meets a horizontal surface. Phones omit it while anchored. */
  hitPosition?: WorldPosition;
  /** The anchor at `anchorPosition`, corrected for drift. Absent while it is not tracked. */
  anchorMatrix?: ReadonlyMat4;
}

export interface ArFrame {
  status: TrackingStatus;
  /** Absent when the device's position is unknown. */
  pose?: ArPose;
}

export interface ArRenderTarget extends Pick<
  VolumeFrame,
  'framebuffer' | 'viewport' | 'pixelRatio'
> {
  /** A different object after the context has been recreated. */
  gl: Gl;
}

export interface ArCameraViewProps {
  anchorPosition: WorldPosition | null;
  /** What it draws on `target` appears over the camera image. If it throws, `onError` is called. */
  onFrame: (frame: ArFrame, target: ArRenderTarget) => void;
  onError: (error: unknown) => void;
  /** The system ended the session, for example on a browser's back gesture. */
  onEnd: () => void;
}

export interface ArSession {
  /** Fills its parent, which must fill the window. */
  CameraView: ComponentType<ArCameraViewProps>;
  /** Absent where unmounting `CameraView` releases the camera. */
  endSession?: () => void;
}

export type ArRefusal = 'cameraDenied' | 'installDeclined';

export interface ArService {
  isSupported(): Promise<boolean>;
  /** Prompts for what is missing. Browsers require the call to be made within a user gesture. */
  requestSession(): Promise<ArSession | ArRefusal>;
}
