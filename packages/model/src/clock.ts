import { z } from 'zod';

/** The source of the current time. Injected so that tests and replays can control it. */
export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

/** The response of `GET /time`, against which the app corrects the device's clock. */
export const serverTimeSchema = z.object({ timeMs: z.number() });
