import type { VolumeFrame } from '@tornado/render/volume/volume-scene';

/** Changes that follow each other within this time count as movement, as when a slider is dragged. */
const QUIET_PERIOD_MS = 150;

/** Draws only after a change: quickly while changes keep coming, then once at full quality. */
export class FrameScheduler {
  private readonly drawFrame: (quality: VolumeFrame['quality']) => void;
  private quality: VolumeFrame['quality'] = 'still';
  private animationFrame: number | undefined;
  private quietTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(drawFrame: (quality: VolumeFrame['quality']) => void) {
    this.drawFrame = drawFrame;
  }

  /** After a request with `isMoving`, full quality waits for a request without it. */
  requestFrame(isMoving: boolean): void {
    this.scheduleFrame(isMoving || this.quietTimer !== undefined ? 'moving' : 'still');
    clearTimeout(this.quietTimer);
    this.quietTimer = setTimeout(() => {
      this.quietTimer = undefined;
      if (!isMoving && this.quality === 'moving') this.scheduleFrame('still');
    }, QUIET_PERIOD_MS);
  }

  cancelFrames(): void {
    if (this.animationFrame !== undefined) cancelAnimationFrame(this.animationFrame);
    clearTimeout(this.quietTimer);
    this.animationFrame = undefined;
    this.quietTimer = undefined;
  }

  private scheduleFrame(quality: VolumeFrame['quality']): void {
    this.quality = quality;
    this.animationFrame ??= requestAnimationFrame(() => {
      this.animationFrame = undefined;
      this.drawFrame(this.quality);
    });
  }
}
