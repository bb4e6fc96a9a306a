import type { OrbitCamera } from '@tornado/model/grid-view';
import { MS_PER_SECOND } from '@tornado/model/units';
import type { Point } from '@tornado/render/camera';
import { interpolateOrbitCamera } from '@tornado/render/volume/orbit-camera';
import { createStore } from 'zustand/vanilla';

import type { ViewerStore } from '../../viewer/viewer-store';
import { fitBoxToCamera } from '../grid-view';

const TRANSITION_MS = 700;
const FLING_MS = 900;
/** In screen points per second. */
const MIN_FLING_SPEED = 120;
const MAX_FLING_SPEED = 2000;
/** An ease-out of this power starts at the same multiple of its mean speed. */
const EASING_POWER = 4;
const AUTO_ORBIT_DEGREES_PER_SECOND = 12;

/** Gives the camera at a time since the animation's start, and whether the animation has ended. */
type Animation = (elapsedMs: number) => { camera: OrbitCamera; isFinished: boolean };
export type CameraDrag = (camera: OrbitCamera, translation: Point) => OrbitCamera;

interface OrbitState {
  /** At the view's anchor time. Null until the view has been framed. */
  camera: OrbitCamera | null;
  /** Where a transition in progress will end. */
  targetCamera: OrbitCamera | null;
  /** From the first change of a gesture or animation until the camera comes to rest. */
  isMoving: boolean;
  isAutoOrbiting: boolean;
}

function createEasedAnimation(
  durationMs: number,
  getCamera: (progress: number) => OrbitCamera,
): Animation {
  return (elapsedMs) => {
    const remaining = Math.max(1 - elapsedMs / durationMs, 0);
    return { camera: getCamera(1 - remaining ** EASING_POWER), isFinished: remaining === 0 };
  };
}

/** Moves the 3D camera without rendering React, and saves it in the view when it comes to rest. */
export class OrbitController {
  readonly store = createStore<OrbitState>(() => ({
    camera: null,
    targetCamera: null,
    isMoving: false,
    isAutoOrbiting: false,
  }));

  private readonly viewerStore: ViewerStore;
  private animationFrame: number | undefined;

  constructor(viewerStore: ViewerStore) {
    this.viewerStore = viewerStore;
  }

  /** Adopts the view's camera whenever that is replaced. Returns a function that stops this. */
  followViewer(): () => void {
    const adoptCamera = () => {
      this.stopAnimation();
      const camera = this.viewerStore.getState().view.gridView?.camera ?? null;
      this.store.setState({ camera, isMoving: false });
    };
    adoptCamera();
    const unsubscribe = this.viewerStore.subscribe(({ view }, previous) => {
      if (view.gridView?.camera !== previous.view.gridView?.camera) adoptCamera();
    });
    return () => {
      unsubscribe();
      this.stopAnimation();
      this.settleCamera();
    };
  }

  /** Call `settleCamera` at the end of the gesture. */
  moveCamera(getCamera: (camera: OrbitCamera) => OrbitCamera): void {
    this.stopAnimation();
    const { camera } = this.store.getState();
    if (camera) this.store.setState({ camera: getCamera(camera), isMoving: true });
  }

  /** Continues a drag that ended at `velocity`, in screen points per second. */
  flingCamera(drag: CameraDrag, velocity: Point): void {
    const { camera } = this.store.getState();
    const speed = Math.hypot(velocity.x, velocity.y);
    if (!camera || speed < MIN_FLING_SPEED) return;
    const seconds =
      (Math.min(1, MAX_FLING_SPEED / speed) * FLING_MS) / MS_PER_SECOND / EASING_POWER;
    this.startAnimation(
      createEasedAnimation(FLING_MS, (progress) =>
        drag(camera, { x: velocity.x * seconds * progress, y: velocity.y * seconds * progress }),
      ),
    );
  }

  animateCamera(to: OrbitCamera, isMotionReduced: boolean): void {
    const from = this.store.getState().camera ?? to;
    this.startAnimation(
      isMotionReduced
        ? () => ({ camera: to, isFinished: true })
        : createEasedAnimation(TRANSITION_MS, (progress) =>
            progress === 1 ? to : interpolateOrbitCamera(from, to, progress),
          ),
    );
    this.store.setState({ targetCamera: to });
  }

  startAutoOrbit(): void {
    const { camera } = this.store.getState();
    if (!camera) return;
    this.startAnimation((elapsedMs) => {
      const turnDeg = (AUTO_ORBIT_DEGREES_PER_SECOND * elapsedMs) / MS_PER_SECOND;
      const bearingDeg = (camera.bearingDeg + turnDeg) % 360;
      return { camera: { ...camera, bearingDeg }, isFinished: false };
    });
    this.store.setState({ isAutoOrbiting: true });
  }

  stopAnimation(): void {
    if (this.animationFrame === undefined) return;
    cancelAnimationFrame(this.animationFrame);
    this.animationFrame = undefined;
    this.store.setState({ targetCamera: null, isAutoOrbiting: false });
  }

  /** Saves the camera, unless an animation is still moving it. */
  settleCamera(): void {
    const { camera, isMoving } = this.store.getState();
    if (!isMoving || this.animationFrame !== undefined) return;
    this.store.setState({ targetCamera: null, isMoving: false });
    const { view, updateView } = this.viewerStore.getState();
    if (!camera || !view.gridView) return;
    const box = fitBoxToCamera(view.gridView.box, camera);
    updateView({ gridView: { ...view.gridView, camera, box } });
  }

  private startAnimation(animation: Animation): void {
    this.stopAnimation();
    let startTimeMs: number | undefined;
    const advanceAnimation = (timeMs: number) => {
      startTimeMs ??= timeMs;
      const { camera, isFinished } = animation(timeMs - startTimeMs);
      this.store.setState({ camera, isMoving: true });
      this.animationFrame = isFinished ? undefined : requestAnimationFrame(advanceAnimation);
      this.settleCamera();
    };
    this.animationFrame = requestAnimationFrame(advanceAnimation);
  }
}
