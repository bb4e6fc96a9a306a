import { savedPlaceSchema, type SavedPlace } from '@tornado/model/places';
import { warningEventSchema, type WarningEvent } from '@tornado/model/warning';
import { z } from 'zod';

import type { StoredValue } from '../../services/key-value-store';

/** Null until the first place is saved: before that, the server holds nothing to update. */
export const SAVED_PLACES: StoredValue<SavedPlace[] | null> = {
  key: 'saved-places',
  schema: z.array(savedPlaceSchema),
  defaultValue: null,
};

export const NOTIFIED_EVENTS: StoredValue<WarningEvent[]> = {
  key: 'notified-events',
  schema: z.array(warningEventSchema),
  defaultValue: ['tornadoWarning', 'severeThunderstormWarning', 'flashFloodWarning'],
};
