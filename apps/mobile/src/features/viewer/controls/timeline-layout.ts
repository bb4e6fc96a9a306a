import type { Frame } from '../frames/timeline';

export interface TimelineStop {
  /** Fractions of the track's width. */
  start: number;
  end: number;
  isFirstInVolume: boolean;
  isLastInVolume: boolean;
}

/**
 * Gives every volume an equal share of the track, divided among its frames. A volume therefore
 * keeps its position when its detail arrives and reveals repeated low sweeps.
 */
export function layOutTimeline(frames: Frame[]): TimelineStop[] {
  const scans = [...new Set(frames.map((frame) => frame.scan))];
  return scans.flatMap((scan, scanIndex) => {
    const frameCount = frames.filter((frame) => frame.scan === scan).length;
    return Array.from({ length: frameCount }, (_, index) => ({
      start: (scanIndex + index / frameCount) / scans.length,
      end: (scanIndex + (index + 1) / frameCount) / scans.length,
      isFirstInVolume: index === 0,
      isLastInVolume: index === frameCount - 1,
    }));
  });
}

/** `position` is a fraction of the track's width, and may lie beyond either end. */
export function findStopIndex(stops: TimelineStop[], position: number): number {
  return Math.max(
    0,
    stops.findLastIndex((stop) => stop.start <= position),
  );
}
