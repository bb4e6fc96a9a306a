import { z } from 'zod';

import { latLonSchema } from './geo.ts';
import { warningEventSchema } from './warning.ts';

export const MAX_PLACE_COUNT = 20;

export const savedPlaceSchema = latLonSchema.extend({
  name: z.string().regex(/^\P{Cc}{1,100}$/u, 'Expected 1 to 100 printable characters'),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

/** PUT replaces the subscription of the install that the headers name. DELETE removes it. */
export const PUSH_SUBSCRIPTION_PATH = '/push-subscription';

export const pushSubscriptionSchema = z.object({
  pushToken: z
    .string()
    .regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/, 'Expected an Expo push token'),
  /** The IANA zone in which notifications state times. */
  timeZone: z.string().max(64).refine(isTimeZoneName, 'Expected an IANA time zone name'),
  events: z.array(warningEventSchema).max(warningEventSchema.options.length),
  places: z.array(savedPlaceSchema).min(1).max(MAX_PLACE_COUNT),
});
export type PushSubscription = z.infer<typeof pushSubscriptionSchema>;

/** The data of a notification. The position lets the app choose a radar before it has the warning. */
export const warningLinkSchema = latLonSchema.extend({ warningId: z.string() });
export type WarningLink = z.infer<typeof warningLinkSchema>;

function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
