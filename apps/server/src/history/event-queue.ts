import { findFeaturedStorm } from '@tornado/model/catalogue-featured';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { MS_PER_DAY } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';

/** This many failures in a row mean that a provider is down, and not that one request is bad. */
const MAX_CONSECUTIVE_FAILURES = 10;

function getPriority(event: HistoricEvent): number {
  return findFeaturedStorm(event.id) ? Number.MAX_SAFE_INTEGER : event.timeMs;
}

/** Processes the events over a day old, one at a time: featured storms first, then the newest. */
export async function processEvents(
  { clock, logger }: Pick<ServerContext, 'clock' | 'logger'>,
  events: HistoricEvent[],
  processEvent: (event: HistoricEvent) => Promise<void>,
): Promise<void> {
  const orderedEvents = events
    .filter(({ timeMs }) => timeMs < clock.getTimeMs() - MS_PER_DAY)
    .sort((first, second) => getPriority(second) - getPriority(first));

  let failureCount = 0;
  for (const event of orderedEvents) {
    try {
      await processEvent(event);
      failureCount = 0;
    } catch (error) {
      logger.warn({ err: error }, `Could not process event ${event.id}`);
      if (++failureCount === MAX_CONSECUTIVE_FAILURES) return;
    }
  }
}
