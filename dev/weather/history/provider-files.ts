import { zipSync } from 'fflate';

import { readHistoryFile } from './recorded-files.ts';
import { createStormEventFiles } from './storm-event-files.ts';
import { readDamageLines, type DamageLine } from './surveyed-tracks.ts';

const HURDAT_FILE_NAMES = ['hurdat2-1851-2024-040425.txt', 'hurdat2-nepac-1949-2024-031725.txt'];

export interface ProviderFiles {
  /** File contents by name, in each provider's directory. */
  directories: Partial<Record<string, Map<string, Uint8Array>>>;
  damageLines: DamageLine[];
}

export function createSpcDirectory(editionYear: number, csv: string): Map<string, Uint8Array> {
  const fileName = `1950-${editionYear}_torn.csv`;
  return new Map([[`${fileName}.zip`, zipSync({ [fileName]: Buffer.from(csv) }, { level: 0 })]]);
}

function readSpcCsv(): string {
  const lastYear = readHistoryFile('spc/2023_torn.csv');
  const rows = [
    readHistoryFile('spc/1950-2022_torn.csv.gz'),
    lastYear.subarray(lastYear.indexOf('\n')),
  ];
  return rows.join('').replaceAll('\r', '');
}

/** The recordings in their providers' formats. It takes seconds, so it runs on a worker thread. */
export default function createProviderFiles(): ProviderFiles {
  return {
    directories: {
      spc: createSpcDirectory(2023, readSpcCsv()),
      'storm-events': createStormEventFiles(),
      hurdat: new Map(
        HURDAT_FILE_NAMES.map((name) => [name, readHistoryFile(`hurricanes/${name}.gz`)]),
      ),
    },
    damageLines: readDamageLines(),
  };
}
