import type { Clock } from '@tornado/model/clock';

export const systemClock: Clock = { getTimeMs: () => Date.now() };
