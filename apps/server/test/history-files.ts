import { gzipSync } from 'node:zlib';

import { createSpcDirectory } from '@tornado/dev/weather/history/provider-files';
import { STORM_EVENT_COLUMNS } from '@tornado/formats/history/storm-events';

export const SPC_HEADER = 'om,yr,date,time,tz,st,mag,inj,fat,slat,slon,elat,elon,len,wid,ns,sg';

export function createHistoryFiles(
  editionYear,
  spcLines,
  stormEventsCsv = STORM_EVENT_COLUMNS.join(),
) {
  return {
    directories: {
      spc: createSpcDirectory(editionYear, spcLines.join('\n')),
      'storm-events': new Map([
        ['StormEvents_details-ftp_v1.0_d2013_c20250520.csv.gz', gzipSync(stormEventsCsv)],
      ]),
      hurdat: new Map([['hurdat2-1851-2024-040425.txt', Buffer.from('AL011851, UNNAMED, 0,')]]),
    },
    damageLines: [],
  };
}
