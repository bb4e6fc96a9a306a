import type { Clock } from '@tornado/model/clock';
import { MS_PER_DAY, MS_PER_SECOND } from '@tornado/model/units';

import type { Simulator } from '../simulation/simulator.ts';
import {
  createManualChunkSet,
  listRecordedChunkSets,
  listSimulatedChunkSets,
  type ChunkSet,
} from './chunk-sets.ts';
import type { Bucket, BucketObject } from './s3-bucket.ts';

/** The faults that the real feed is known to have. Each applies to every volume of one site. */
export type ChunkFault = keyof typeof CHUNK_FAULTS;

/** The third wedge of the first sweep. */
const FAULTY_CHUNK_INDEX = 3;
const LATE_CHUNK_DELAY_MS = 8 * MS_PER_SECOND;
/** 999 volumes of about six minutes. */
const LAP_DURATION_MS = 4 * MS_PER_DAY;

const changeFaultyChunk =
  (getChanges: (object: BucketObject) => Partial<BucketObject>) => (objects: BucketObject[]) =>
    objects.map((object, index) =>
      index === FAULTY_CHUNK_INDEX ? { ...object, ...getChanges(object) } : object,
    );

const CHUNK_FAULTS = {
  'missing-start': (objects) => objects.slice(1),
  'missing-chunk': (objects) => objects.toSpliced(FAULTY_CHUNK_INDEX, 1),
  'missing-end': (objects) => objects.slice(0, -1),
  'late-chunk': changeFaultyChunk((object) => ({
    lastModifiedMs: object.lastModifiedMs + LATE_CHUNK_DELAY_MS,
  })),
  'invalid-chunk': changeFaultyChunk(() => ({
    readBody: () => Promise.resolve(Buffer.from('Not a radar chunk')),
  })),
  leftovers: (objects, chunkSet) => [
    ...objects,
    ...listChunkObjects({ ...chunkSet, startTimeMs: chunkSet.startTimeMs - LAP_DURATION_MS }),
  ],
} satisfies Record<string, (objects: BucketObject[], chunkSet: ChunkSet) => BucketObject[]>;

/**
 * The bucket of real-time chunks. A chunk appears when the clock passes its last radial. The bucket
 * is empty until `startPublishing`, because simulating and following a volume takes seconds of CPU.
 */
export function createChunkBucket(clock: Clock, simulator: Simulator) {
  const addedChunkSets: ChunkSet[] = [];
  const faultsBySiteId = new Map<string, ChunkFault | null>();
  let isPublishing = false;

  function listChunkSets(siteId: string): ChunkSet[] {
    const builtInSets = isPublishing
      ? [
          ...listRecordedChunkSets(),
          ...listSimulatedChunkSets(simulator, siteId, clock.getTimeMs()),
        ]
      : [];
    return [...addedChunkSets, ...builtInSets].filter((chunkSet) => chunkSet.siteId === siteId);
  }

  function listObjects(prefix: string): BucketObject[] {
    const [siteId = '', volumeNumber] = prefix.split('/');
    const fault = faultsBySiteId.get(siteId);
    return listChunkSets(siteId)
      .filter((chunkSet) => String(chunkSet.volumeNumber).startsWith(volumeNumber ?? ''))
      .flatMap((chunkSet) => {
        const objects = listChunkObjects(chunkSet);
        return fault ? CHUNK_FAULTS[fault](objects, chunkSet) : objects;
      })
      .filter(({ lastModifiedMs }) => lastModifiedMs <= clock.getTimeMs());
  }

  return {
    bucket: { name: 'unidata-nexrad-level2-chunks', listObjects } satisfies Bucket,
    /** Publishes the simulated storm and the recorded chunk sets. */
    startPublishing: () => void (isPublishing = true),
    addChunkSet(options: Parameters<typeof createManualChunkSet>[1]) {
      const chunkSet = createManualChunkSet(clock, options);
      addedChunkSets.push(chunkSet);
      return chunkSet;
    },
    setFault: (siteId: string, fault: ChunkFault | null) => void faultsBySiteId.set(siteId, fault),
  };
}

function listChunkObjects({ siteId, volumeNumber, startTimeMs, chunks }: ChunkSet): BucketObject[] {
  const digits = new Date(startTimeMs).toISOString().replace(/\D/g, '');
  const keyPrefix = `${siteId}/${volumeNumber}/${digits.slice(0, 8)}-${digits.slice(8, 14)}`;
  return chunks.map(({ type, offsetMs, readBody }, index) => ({
    key: `${keyPrefix}-${String(index + 1).padStart(3, '0')}-${type}`,
    lastModifiedMs: startTimeMs + offsetMs,
    // A simulated chunk is made only when it is fetched, and the server does not read sizes.
    sizeBytes: 0,
    readBody,
  }));
}
