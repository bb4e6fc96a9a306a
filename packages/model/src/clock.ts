import { z } from 'zod';

/** Far past any real time, and far enough inside the range of Date to add durations to. */
export const MAX_TIME_MS = Date.UTC(2200, 0);
export const epochMsSchema = z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS);

/** The source of the current time. Injected so that tests and replays can control it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

/** The response of `GET /time`, against which the app corrects the device's clock. */
export const serverTimeSchema = z.object({ timeMs: z.number() });
