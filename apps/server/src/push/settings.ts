import { z } from 'zod';

export const pushSettings = {
  EXPO_PUSH_URL: z.url({ protocol: /^https?$/ }).default('https://exp.host'),
  /** Required when the Expo project has enhanced push security turned on. */
  EXPO_ACCESS_TOKEN: z.string().min(1).optional(),
  MAX_PUSH_SUBSCRIPTIONS: z.coerce.number().int().positive().default(10_000_000),
};
