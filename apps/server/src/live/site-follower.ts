import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import type { ServerContext } from '../context.ts';
import { S3Bucket } from '../upstream/s3-bucket.ts';
import { ChunkBucket, getNextVolumeNumber, type Chunk } from './chunk-bucket.ts';
import { ChunkReader } from './chunk-reader.ts';
import { CHUNK_RETENTION_MS, VolumeLog, type LoggedVolume } from './volume-log.ts';

/** How long later chunks wait for a missing one. Chunks normally arrive 4 to 10 seconds apart. */
const LATE_CHUNK_TIMEOUT_MS = 10 * MS_PER_SECOND;
/** After this long without a chunk, the newest volume may be in any directory. */
const SEARCH_INTERVAL_MS = MS_PER_MINUTE;

/** Copies one site's real-time chunks into the volume log, in order. */
export class SiteFollower {
  readonly #context: ServerContext;
  readonly #siteId: string;
  readonly #log: VolumeLog;
  readonly #bucket: ChunkBucket;
  readonly #reader: ChunkReader;
  /** The newest logged volume. Undefined when it must be read from the log. */
  #volume: LoggedVolume | undefined;
  #lastSearch: { timeMs: number; newestChunk: Chunk | undefined } | undefined;

  constructor(context: ServerContext, siteId: string) {
    const { httpClient, settings, database, clock } = context;
    const bucket = new S3Bucket(httpClient, settings.LEVEL2_CHUNK_BUCKET_URL);
    this.#context = context;
    this.#siteId = siteId;
    this.#log = new VolumeLog(database, clock);
    this.#bucket = new ChunkBucket(bucket, clock, siteId);
    this.#reader = new ChunkReader(context, this.#bucket);
  }

  /** Logs the new chunks, and returns whether there were any. Calls must not overlap. */
  async pollChunks(): Promise<boolean> {
    const previous = this.#volume ?? (await this.#log.listVolumes(this.#siteId)).at(-1);
    // Stays unset after an error, since a failed write may still have been committed.
    this.#volume = undefined;

    let volume = previous;
    if (volume && this.#isOpen(volume)) volume = await this.#appendNewChunks(volume);
    if (volume === previous) {
      const chunk = await this.#findLaterVolume(volume);
      if (chunk) volume = await this.#appendNewChunks(await this.#startVolume(chunk, volume));
    }

    this.#volume = volume;
    return volume !== previous;
  }

  #getAgeMs(timeMs: number): number {
    return this.#context.clock.getTimeMs() - timeMs;
  }

  #isOpen({ status, updatedAt }: LoggedVolume): boolean {
    return status === 'scanning' && this.#getAgeMs(updatedAt.getTime()) < CHUNK_RETENTION_MS;
  }

  async #appendNewChunks(initialVolume: LoggedVolume): Promise<LoggedVolume> {
    const { scanId, volumeNumber, lastChunkNumber } = initialVolume;
    const after = { scanId, chunkNumber: lastChunkNumber };
    const listedChunks = await this.#bucket.listChunks(volumeNumber, after);
    const chunks = listedChunks.filter((chunk) => chunk.scanId === scanId);

    let volume = initialVolume;
    for (const [index, chunk] of chunks.entries()) {
      const isNext = chunk.chunkNumber === volume.lastChunkNumber + 1;
      const hasTimedOut = this.#getAgeMs(chunk.object.lastModifiedMs) > LATE_CHUNK_TIMEOUT_MS;
      if (volume.status === 'ended' || !(isNext || hasTimedOut)) break;

      this.#reader.readAhead(chunks.slice(index));
      const records = await this.#reader.takeRecords(chunk);
      if (records) volume = await this.#log.appendChunk(volume, chunk, records);
      // Two failures in a row suggest an outage, which skipping more chunks would not get past.
      else if (!isNext) break;
    }
    return volume;
  }

  /** A chunk of the volume to follow after `volume`, once it is time to move on. */
  async #findLaterVolume(volume: LoggedVolume | undefined): Promise<Chunk | undefined> {
    const silenceMs = volume ? this.#getAgeMs(volume.updatedAt.getTime()) : Infinity;
    if (volume?.status === 'scanning' && silenceMs < LATE_CHUNK_TIMEOUT_MS) return undefined;

    const chunk =
      volume && silenceMs < SEARCH_INTERVAL_MS
        ? await this.#findSuccessor(volume)
        : await this.#searchBucket();
    const isLater = chunk && chunk.scanId > (volume?.scanId ?? '');
    // The last volume of a radar that has stopped is in the archive.
    const isRecent = chunk && this.#getAgeMs(chunk.object.lastModifiedMs) < CHUNK_RETENTION_MS;
    return isLater && isRecent ? chunk : undefined;
  }

  async #findSuccessor(volume: Pick<Chunk, 'scanId' | 'volumeNumber'>) {
    const after = { scanId: volume.scanId, chunkNumber: 0 };
    return (await this.#bucket.listChunks(getNextVolumeNumber(volume.volumeNumber), after)).at(-1);
  }

  /** A search takes about 50 requests, so between searches only the likeliest directory is listed. */
  async #searchBucket(): Promise<Chunk | undefined> {
    const search = this.#lastSearch;
    if (search?.newestChunk && this.#getAgeMs(search.timeMs) < SEARCH_INTERVAL_MS) {
      return (await this.#findSuccessor(search.newestChunk)) ?? search.newestChunk;
    }
    const timeMs = this.#context.clock.getTimeMs();
    this.#lastSearch = { timeMs, newestChunk: await this.#bucket.findNewestChunk() };
    return this.#lastSearch.newestChunk;
  }

  async #startVolume(chunk: Chunk, previous: LoggedVolume | undefined): Promise<LoggedVolume> {
    if (previous && this.#isOpen(previous)) await this.#log.truncateVolume(previous);
    await this.#log.deleteExpiredRows();
    return this.#log.startVolume(this.#siteId, chunk);
  }
}
