import type { FeedStatus } from '@tornado/model/feed';
import { MS_PER_SECOND } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { FeedTable } from './feed-table.ts';

/** Covers every feed of the scheduler, whichever process polls it. */
export function addFeedMetrics({ metrics, feeds, database, clock }: ServerContext): void {
  const table = new FeedTable(database);

  async function readEachFeed(getValue: (status: FeedStatus) => number) {
    const valuesByName: Record<string, number> = {};
    for (const name of feeds.feedNames) valuesByName[name] = getValue(await table.getStatus(name));
    return valuesByName;
  }

  metrics.addGauge({
    name: 'tornado_feed_age_seconds',
    help: 'Time since the last successful poll; +Inf if there has been none',
    labelName: 'feed',
    readValues: () =>
      readEachFeed(
        ({ lastSuccessTimeMs }) =>
          (clock.getTimeMs() - (lastSuccessTimeMs ?? -Infinity)) / MS_PER_SECOND,
      ),
  });
  metrics.addGauge({
    name: 'tornado_feed_failing',
    help: '1 when the last poll failed',
    labelName: 'feed',
    readValues: () => readEachFeed(({ hasError }) => Number(hasError)),
  });
}
