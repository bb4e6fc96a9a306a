import type { Clock } from '@tornado/model/clock';

import type { Simulator } from '../simulation/simulator.ts';
import { getRecordedVolumes } from './recorded-volumes.ts';
import type { Bucket, BucketObject } from './s3-bucket.ts';
import { listSimulatedVolumes } from './simulated-volumes.ts';

/** The bucket of finished Level II volumes. A volume appears when the clock passes its end. */
export function createLevel2Bucket(clock: Clock, simulator: Simulator): Bucket {
  const replayStartMs = clock.getTimeMs();

  // A replay that starts during a recorded volume would otherwise open on an empty map.
  const listRecordedVolumes = () =>
    getRecordedVolumes().map((volume) =>
      volume.startTimeMs <= replayStartMs
        ? { ...volume, lastModifiedMs: Math.min(volume.lastModifiedMs, replayStartMs) }
        : volume,
    );

  return {
    name: 'unidata-nexrad-level2',
    listObjects: (prefix) =>
      [...listRecordedVolumes(), ...listSimulatedVolumes(simulator, prefix, clock.getTimeMs())]
        .flatMap((volume) => [volume, createNonVolumeObject(volume)])
        .filter(({ lastModifiedMs }) => lastModifiedMs <= clock.getTimeMs()),
  };
}

/** Real listings also hold model data (`_MDM`) and `.tar` bundles, which clients must skip. */
function createNonVolumeObject({ key, lastModifiedMs }: BucketObject): BucketObject {
  const stem = key.replace(/\.gz$/, '');
  const body = Buffer.from('Not a radar volume');
  return {
    key: stem.endsWith('_V06') ? `${stem}_MDM` : `${stem}.tar`,
    lastModifiedMs,
    sizeBytes: body.length,
    readBody: () => Promise.resolve(body),
  };
}
