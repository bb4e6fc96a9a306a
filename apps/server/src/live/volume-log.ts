import { deserialize, serialize } from 'node:v8';

import type { DecodedRecord } from '@tornado/formats/level2/record';
import type { Clock } from '@tornado/model/clock';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import type { Generated, Kysely, Selectable, Updateable } from 'kysely';

import type { Database } from '../database/connection.ts';
import type { Chunk } from './chunk-bucket.ts';

/** Published with a site's id when its log has changed. */
export const VOLUME_LOG_TOPIC = 'live-volume';
/** Counted from a volume's last chunk. By then its cuts are cached, or its file is in the archive. */
export const CHUNK_RETENTION_MS = 10 * MS_PER_MINUTE;
/** Longer than the live loop, so that a scan keeps its revision for as long as it is on a phone. */
export const VOLUME_RETENTION_MS = 3 * MS_PER_HOUR;

type LogTables = {
  liveVolumes: {
    /** The source of the scan's revision. A volume that is logged again may differ, and so does this. */
    id: Generated<string>;
    siteId: string;
    scanId: string;
    volumeNumber: number;
    lastChunkNumber: Generated<number>;
    /** `archived`: the log stopped short, and the archive file supplies the whole volume. */
    status: Generated<'scanning' | 'ended' | 'archived'>;
    /** Whether the log may lack data that the archive file has before the same point. */
    hasGap: Generated<boolean>;
    updatedAt: Date;
  };
  liveChunks: { volumeId: string; chunkNumber: number; records: Buffer };
};

export type LoggedVolume = Selectable<LogTables['liveVolumes']>;

/**
 * The decoded chunks of each followed volume. The log is append-only and all live data derives from
 * it, so every process serves the same bytes, and a new follower continues where the last one died.
 */
export class VolumeLog {
  readonly #database: Kysely<LogTables>;
  readonly #clock: Clock;

  constructor(database: Database, clock: Clock) {
    this.#database = database.$extendTables<LogTables>();
    this.#clock = clock;
  }

  /** Oldest first. */
  listVolumes(siteId: string): Promise<LoggedVolume[]> {
    return this.#database
      .selectFrom('liveVolumes')
      .selectAll()
      .where('siteId', '=', siteId)
      .orderBy('scanId')
      .execute();
  }

  /** The chunks after `afterChunkNumber` that were logged when `volume` was read, in order. */
  async readChunks(volume: LoggedVolume, afterChunkNumber: number) {
    const rows = await this.#database
      .selectFrom('liveChunks')
      .select(['chunkNumber', 'records'])
      .where('volumeId', '=', volume.id)
      .where('chunkNumber', '>', afterChunkNumber)
      .where('chunkNumber', '<=', volume.lastChunkNumber)
      .orderBy('chunkNumber')
      .execute();
    return rows.map((row) => ({ ...row, records: deserialize(row.records) as DecodedRecord[] }));
  }

  startVolume(siteId: string, { scanId, volumeNumber }: Chunk): Promise<LoggedVolume> {
    return this.#database
      .insertInto('liveVolumes')
      .values({ siteId, scanId, volumeNumber, updatedAt: new Date(this.#clock.getTimeMs()) })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  appendChunk(volume: LoggedVolume, chunk: Chunk, records: DecodedRecord[]): Promise<LoggedVolume> {
    const { chunkNumber, isLast } = chunk;
    const isDamaged = records.some(({ problems }) => problems.length > 0);
    return this.#database.transaction().execute(async (transaction) => {
      const updatedVolume = await this.#updateVolume(transaction, volume, {
        lastChunkNumber: chunkNumber,
        status: isLast ? 'ended' : 'scanning',
        hasGap: volume.hasGap || isDamaged || chunkNumber > volume.lastChunkNumber + 1,
        updatedAt: new Date(this.#clock.getTimeMs()),
      });
      await transaction
        .insertInto('liveChunks')
        .values({ volumeId: volume.id, chunkNumber, records: serialize(records) })
        .execute();
      return updatedVolume;
    });
  }

  /** Ends a volume whose last chunk never arrived. */
  truncateVolume(volume: LoggedVolume): Promise<LoggedVolume> {
    return this.#updateVolume(this.#database, volume, { status: 'ended', hasGap: true });
  }

  /** Closes the log of a volume that has no gap, since its archive file starts with the same data. */
  async continueFromArchive(volumeIds: string[]): Promise<void> {
    await this.#database
      .updateTable('liveVolumes')
      .set({ status: 'archived' })
      .where('id', 'in', volumeIds)
      .where('status', '=', 'scanning')
      .where('hasGap', '=', false)
      .execute();
  }

  /** Covers all sites, since one that is no longer followed leaves rows behind. */
  async deleteExpiredRows(): Promise<void> {
    const getCutoff = (ageMs: number) => new Date(this.#clock.getTimeMs() - ageMs);
    const expiredIds = this.#database
      .selectFrom('liveVolumes')
      .select('id')
      .where('updatedAt', '<', getCutoff(CHUNK_RETENTION_MS));
    await this.#database.deleteFrom('liveChunks').where('volumeId', 'in', expiredIds).execute();
    await this.#database
      .deleteFrom('liveVolumes')
      .where('updatedAt', '<', getCutoff(VOLUME_RETENTION_MS))
      .execute();
  }

  /** Throws if the row has changed since `volume` was read, so two followers cannot both write. */
  #updateVolume(
    executor: Kysely<LogTables>,
    volume: LoggedVolume,
    changes: Updateable<LogTables['liveVolumes']>,
  ): Promise<LoggedVolume> {
    return executor
      .updateTable('liveVolumes')
      .set(changes)
      .where('id', '=', volume.id)
      .where('lastChunkNumber', '=', volume.lastChunkNumber)
      .where('status', '=', 'scanning')
      .returningAll()
      .executeTakeFirstOrThrow();
  }
}
