import type { Clock } from '@tornado/model/clock';

export interface AdjustableClock extends Clock {
  advanceTime(durationMs: number): void;
}

/** A clock that starts at `startTimeMs`, runs at real speed, and can be moved forward. */
export function createClockStartingAt(startTimeMs: number): AdjustableClock {
  let offsetMs = startTimeMs - Date.now();
  return {
    getTimeMs: () => Date.now() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
