import { hash } from 'node:crypto';

import { encodeEvents, type EncodedCatalogue } from '@tornado/model/catalogue-encoding';
import type { HistoricEvent } from '@tornado/model/historic-event';

const REVISION_LENGTH = 12;

/** The revision is a hash of the content, so an import that changes nothing causes no download. */
export function encodeCatalogue(events: readonly HistoricEvent[]): EncodedCatalogue {
  const tables = encodeEvents(events);
  return { revision: hash('sha256', tables).slice(0, REVISION_LENGTH), tables };
}
