import type { TornadoRecord } from '@tornado/model/historic-records';

import {
  downloadCyclones,
  downloadSpcTornadoes,
  fetchCountySegments,
  fetchSurveyYear,
  listStormEventFiles,
  type DownloadContext,
} from '../history/download-sources.ts';
import { summarizeItems, type CheckContext, type FeedCheck } from './check.ts';

function createDownloadContext(context: CheckContext): DownloadContext {
  return {
    ...context,
    sourceCache: {
      getOrLoad: (_name, _version, loadItems) => loadItems(),
      getStoredItems: () => Promise.resolve([]),
    },
  };
}

function summarizeTornadoes(itemName: string, records: TornadoRecord[]) {
  return summarizeItems(
    itemName,
    records.map(({ startTimeMs }) => startTimeMs),
  );
}

export const HISTORY_CHECKS: FeedCheck[] = [
  {
    name: 'spc-tornadoes',
    mustRunAlone: true,
    readFeed: async (context) =>
      summarizeTornadoes('tornadoes', await downloadSpcTornadoes(createDownloadContext(context))),
  },
  {
    name: 'storm-events',
    mustRunAlone: true,
    async readFeed(checkContext) {
      const context = createDownloadContext(checkContext);
      const { year, fileName } = (await listStormEventFiles(context)).at(-1)!;
      return summarizeTornadoes(
        `segments in ${year}`,
        await fetchCountySegments(context, fileName),
      );
    },
  },
  {
    name: 'damage-lines',
    mustRunAlone: true,
    async readFeed(context) {
      const year = new Date(context.clock.getTimeMs()).getUTCFullYear();
      const lines = await fetchSurveyYear(createDownloadContext(context), year);
      return summarizeTornadoes(`lines in ${year}`, lines);
    },
  },
  {
    name: 'hurdat',
    mustRunAlone: true,
    async readFeed(context) {
      const cyclones = await downloadCyclones(createDownloadContext(context));
      return summarizeItems(
        'cyclones',
        cyclones.flatMap(({ fixes }) => fixes.at(-1)?.timeMs ?? []),
      );
    },
  },
];
