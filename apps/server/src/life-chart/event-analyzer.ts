import type { EventReplay } from '@tornado/model/archive-api';
import type { KeyMoment, LifeChart } from '@tornado/model/life-chart';
import { followTornado } from '@tornado/science/life-chart/follow-rotation';
import {
  findFirstDebris,
  findPeakRotation,
  findWarningMoment,
} from '@tornado/science/life-chart/key-moments';
import { createRotationPasses } from '@tornado/science/life-chart/rotation-passes';
import { listWarningPeriods } from '@tornado/science/life-chart/warning-periods';
import PQueue from 'p-queue';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import type { GetEventReplay } from '../archive/event-replay.ts';
import type { WarningArchive } from '../archive/warning-archive.ts';
import type { Radar } from '../radar/radar.ts';
import { getScanKey, type Scan } from '../radar/scan.ts';
import type { LifeChartStore } from './life-chart-store.ts';

const PENDING: KeyMoment = { absenceReason: 'pending' };

export interface LifeChartSources {
  radar: Radar;
  analysis: VolumeAnalysis;
  warningArchive: WarningArchive;
  getEventReplay: GetEventReplay;
}

interface AnalysisOptions {
  concurrentVolumeCount: number;
  /** No volume is started after it aborts. */
  signal: AbortSignal;
}

/** Analyzes a tornado's volumes and warnings, and assembles its chart from the stored results. */
export class EventAnalyzer {
  readonly #store: LifeChartStore;
  readonly #sources: LifeChartSources;

  constructor(store: LifeChartStore, sources: LifeChartSources) {
    this.#store = store;
    this.#sources = sources;
  }

  /** Stores each result as it is ready and skips those already stored, so a repeat resumes. */
  async analyzeEvent(eventId: string, options: AnalysisOptions): Promise<void> {
    const { concurrentVolumeCount, signal } = options;
    const replay = await this.#sources.getEventReplay(eventId);
    const scans = await this.#listRemainingScans(replay);
    await this.#store.saveErrorFlag(eventId, false);

    const queue = new PQueue({ concurrency: concurrentVolumeCount });
    const results = await Promise.allSettled([
      this.#analyzeWarnings(replay),
      ...scans.map((scan) => queue.add(() => this.#analyzeVolume(scan, signal))),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (!failure) return;
    await this.#store.saveErrorFlag(eventId, !signal.aborted);
    throw new Error(`Analysis of ${eventId} is incomplete`, { cause: failure.reason });
  }

  /** Decodes nothing. Moments that depend on every volume are pending until all are analyzed. */
  async readChart(replay: EventReplay): Promise<LifeChart> {
    const { track } = replay;
    const scans = await this.#listScans(replay);
    const scanKeys = scans.map(getScanKey);
    const scanTimesMs = scans.map(({ startTimeMs }) => startTimeMs);
    const [passesByScanKey, { warningPeriods, hasError }] = await Promise.all([
      this.#store.getPassesByScanKey(scanKeys),
      this.#store.getEventState(replay.eventId),
    ]);

    const passes = scanKeys.flatMap((scanKey) => passesByScanKey.get(scanKey) ?? []);
    const samples = followTornado(passes, track);
    const hasAllVolumes = passesByScanKey.size === scans.length;
    const unfinishedStatus = hasError ? 'interrupted' : 'analyzing';
    return {
      status: hasAllVolumes && warningPeriods ? 'complete' : unfinishedStatus,
      analyzedVolumeCount: passesByScanKey.size,
      volumeCount: scans.length,
      samples,
      warningPeriods: warningPeriods ?? [],
      keyMoments: {
        warning: warningPeriods ? findWarningMoment(warningPeriods, scanTimesMs, track) : PENDING,
        firstDebris: hasAllVolumes ? findFirstDebris(samples, track) : PENDING,
        peakRotation: hasAllVolumes ? findPeakRotation(samples, track) : PENDING,
      },
    };
  }

  async #listScans({ siteId, startTimeMs, endTimeMs }: EventReplay) {
    const { catalog } = this.#sources.radar;
    const scans = await catalog.listScansBetween(siteId, startTimeMs, endTimeMs);
    return scans.map((scan) => ({ ...scan, siteId, isLive: false, isBackground: true }));
  }

  /** Nearest first to the moment that the player opens at, so the chart fills in from there. */
  async #listRemainingScans(replay: EventReplay): Promise<Scan[]> {
    const scans = await this.#listScans(replay);
    const passesByScanKey = await this.#store.getPassesByScanKey(scans.map(getScanKey));
    const getOffsetMs = (scan: { startTimeMs: number }) =>
      Math.abs(scan.startTimeMs - replay.focus.timeMs);
    return scans
      .filter((scan) => !passesByScanKey.has(getScanKey(scan)))
      .sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  }

  async #analyzeVolume(scan: Scan, signal: AbortSignal): Promise<void> {
    signal.throwIfAborted();
    const { radar, analysis } = this.#sources;
    const detail = await radar.volumes.getDetail(scan);
    const frames = await analysis.getVolumeRotation(scan);
    await this.#store.savePasses(getScanKey(scan), createRotationPasses(detail, frames));
  }

  async #analyzeWarnings(replay: EventReplay): Promise<void> {
    const { warningPeriods } = await this.#store.getEventState(replay.eventId);
    if (warningPeriods) return;
    const versions = await this.#sources.warningArchive.listWarnings(replay);
    await this.#store.saveWarningPeriods(
      replay.eventId,
      listWarningPeriods(versions, replay.track),
    );
  }
}
