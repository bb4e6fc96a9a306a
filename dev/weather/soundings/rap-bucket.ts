import type { Clock } from '@tornado/model/clock';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { isNearRecordedDay } from '../recorded-volumes.ts';
import type { Bucket, BucketObject } from '../s3-bucket.ts';
import { simulateModelHour } from './simulated-model.ts';

const KEY_PATTERN = /^rap\.(\d{4})(\d\d)(\d\d)\/rap\.t(\d\d)z\.awp130pgrbf(\d\d)\.grib2(\.idx)?$/;
const PUBLICATION_DELAY_MS = 50 * MS_PER_MINUTE;

/** Serves a simulated hour under any whole key, except on days with recorded radar. It lists nothing. */
export function createRapBucket(clock: Clock): Bucket {
  function listObjects(key: string): BucketObject[] {
    const match = KEY_PATTERN.exec(key);
    if (!match) return [];
    const [, year, month, day, runHour, lead, inventorySuffix] = match;
    const runTimeMs = Date.parse(`${year}-${month}-${day}T${runHour}:00Z`);
    const lastModifiedMs = runTimeMs + PUBLICATION_DELAY_MS;
    if (lastModifiedMs > clock.getTimeMs() || isNearRecordedDay(runTimeMs)) return [];

    const readBody = async () => {
      const { file, inventory } = await simulateModelHour({
        runTimeMs,
        forecastHour: Number(lead),
      });
      return inventorySuffix ? inventory : file;
    };
    return [{ key, lastModifiedMs, sizeBytes: 0, readBody }];
  }
  return { name: 'noaa-rap-pds', listObjects };
}
