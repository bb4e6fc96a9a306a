import type { VolumeFrame } from '@tornado/render/volume/volume-scene';

/** Changes that follow each other within this time count as movement, as when a slider is dragged. */
const DEBOUNCE_DELAY_MS = 150;

/** Draws only after a change: quickly while changes keep coming, then once at full quality. */
export class FrameScheduler {
  private readonly drawFrame: (quality: VolumeFrame['quality']) => void;
  private quality: VolumeFrame['quality'] = 'still';
  private animationFrame: number | undefined;
  private debounceTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(drawFrame: (quality: VolumeFrame['quality']) => void) {
    this.drawFrame = drawFrame;
  }

  /** After a request with `isMoving`, full quality waits for a request without it. */
  requestFrame(isMoving: boolean): void {
    this.scheduleFrame(isMoving || this.debounceTimer !== undefined ? 'moving' : 'still');
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => {
      this.debounceTimer = undefined;
      if (!isMoving && this.quality === 'moving') this.scheduleFrame('still');
    }, DEBOUNCE_DELAY_MS);
  }

  /** Lowers the quality of the frame just requested. Full quality follows the quiet period. */
  lowerQuality(): void {
    this.quality = 'moving';
  }

  cancelFrames(): void {
    if (this.animationFrame !== undefined) cancelAnimationFrame(this.animationFrame);
    clearTimeout(this.debounceTimer);
    this.animationFrame = undefined;
    this.debounceTimer = undefined;
  }

  private scheduleFrame(quality: VolumeFrame['quality']): void {
    this.quality = quality;
    this.animationFrame ??= requestAnimationFrame(() => {
      this.animationFrame = undefined;
      this.drawFrame(this.quality);
    });
  }
}
