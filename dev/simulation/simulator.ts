import { hash } from 'node:crypto';
import { globSync, readFileSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';

import { ARCHIVE_START_MS } from '@tornado/model/archive-api';
import type { RadarSite } from '@tornado/model/site';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';

import { findArchiveScene } from './archive-scene.ts';
import { createDiskCache } from './disk-cache.ts';
import { getLiveScene, type Scene } from './scene.ts';
import type { SimulationTask } from './worker.ts';

const WORKER_COUNT = 2;
const WORKER_IDLE_TIMEOUT_MS = 30_000;
const MEMORY_CACHE_MAX_FILES = 16;
const DISK_CACHE_MAX_BYTES = 400 * 2 ** 20;
const DISK_CACHE_DIRECTORY = path.join(tmpdir(), `tornado-simulation-${userInfo().username}`);

type SceneSource = (site: RadarSite, timeMs: number) => Scene;

export type Simulator = ReturnType<typeof createSimulator>;

/** Simulates radar files on worker threads, newest first, and caches them. */
export function createSimulator() {
  let sceneSource: SceneSource = (site, timeMs) =>
    findArchiveScene(site, timeMs) ?? getLiveScene(site, timeMs);
  let allowedStartTimesMs: number[] | undefined;
  const sourceHash = hashSimulationSource();
  const diskCache = createDiskCache(DISK_CACHE_DIRECTORY, DISK_CACHE_MAX_BYTES);
  const queue = new PQueue({ concurrency: WORKER_COUNT });
  const pool = new Piscina<SimulationTask, Uint8Array>({
    filename: new URL('./worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: WORKER_COUNT,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  // Also merges concurrent requests for one file.
  const memoryCache = new LRUCache<string, Uint8Array, SimulationTask>({
    max: MEMORY_CACHE_MAX_FILES,
    ignoreFetchAbort: true,
    fetchMethod: (key, _staleBytes, { context: task }) =>
      diskCache.readOrCreate(sourceHash + key, () =>
        queue.add(() => pool.run(task), { priority: task.startTimeMs }),
      ),
  });

  function readFile(site: RadarSite, startTimeMs: number, chunkIndex?: number) {
    const task = { scene: sceneSource(site, startTimeMs), startTimeMs, chunkIndex };
    return memoryCache.forceFetch(JSON.stringify(task), { context: task });
  }

  return {
    /** Changes whenever the simulation's code does. */
    sourceHash,
    getScene: (site: RadarSite, timeMs: number) => sceneSource(site, timeMs),
    /** Replaces the live scene. Call it before the server has cached any scan of the site. */
    setSceneSource(source: SceneSource): void {
      sceneSource = source;
    },
    hasVolume: (startTimeMs: number) =>
      allowedStartTimesMs?.includes(startTimeMs) ?? startTimeMs >= ARCHIVE_START_MS,
    /** Lists only these volumes, because each takes seconds to simulate. */
    limitVolumes(startTimesMs: number[]): void {
      allowedStartTimesMs = startTimesMs;
    },
    readVolume: (site: RadarSite, startTimeMs: number) => readFile(site, startTimeMs),
    readChunk: (site: RadarSite, startTimeMs: number, chunkIndex: number) =>
      readFile(site, startTimeMs, chunkIndex),
    async stop(): Promise<void> {
      queue.clear();
      await pool.destroy();
    },
  };
}

function hashSimulationSource(): string {
  const sourceNames = globSync('*.ts', { cwd: import.meta.dirname, exclude: ['*.test.ts'] }).sort();
  const sources = sourceNames.map((name) => readFileSync(path.join(import.meta.dirname, name)));
  return hash('sha256', Buffer.concat(sources));
}
