import type { EventBalloon } from '@tornado/model/sounding';

import type { Database } from '../database/connection.ts';

type SoundingTables = {
  /** `balloon` is null when the archive has none. An event has no row until its search succeeds. */
  eventBalloons: { eventId: string; balloon: EventBalloon | null };
};

export function getSoundingDatabase(database: Database) {
  return database.$extendTables<SoundingTables>();
}
