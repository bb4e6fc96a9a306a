import { deserialize, serialize } from 'node:v8';

import { findLastVelocityCutIndex } from '@tornado/model/analysis-api';
import type { MeltingLayer } from '@tornado/model/hydrometeor';
import type { PatchProduct } from '@tornado/model/product';
import { getCompleteCutCount, getScanStartTimeMs } from '@tornado/model/radar-api';
import type { RotationFrame } from '@tornado/model/rotation';
import { findSite } from '@tornado/model/sites';
import type { StormMotion } from '@tornado/model/storm-motion';
import { pickMoments, type AntennaLocation, type MomentName } from '@tornado/model/volume';
import { findSweepWithMoment } from '@tornado/science/cuts';
import { findProductSweep } from '@tornado/science/patches/products';
import { canCutChangeRotation } from '@tornado/science/rotation/detect-rotation';

import { getScanStorage } from '../cache/storage.ts';
import type { ServerContext } from '../context.ts';
import type { PackedCut, PackedSweep } from '../radar/packed-sweep.ts';
import type { Radar } from '../radar/radar.ts';
import { getScanKey, getScanPriority, type Scan } from '../radar/scan.ts';
import type { TaskInput, TaskName } from '../workers/tasks.ts';
import { findPreviousScan, ignoreUpstreamError } from './previous-scan.ts';
import { INITIAL_DEALIAS_STEP, type DealiasStep } from './velocity-tasks.ts';

const DEALIAS_MOMENT_NAMES: MomentName[] = ['VEL', 'SW'];
const ROTATION_MOMENT_NAMES: MomentName[] = ['REF', 'VEL', 'SW', 'RHO'];

/** Possible debris needs a TVS-level couplet, which any of the lowest three tilts may show. */
export function getLastClassInputIndex(cutIndex: number): number {
  return Math.max(cutIndex, 2);
}

/**
 * Everything that is computed from one volume. Each result is computed on a worker at first use and
 * then cached. A method that takes a cut index waits for no later cut, unless its comment says so.
 */
export class VolumeAnalysis {
  readonly #context: ServerContext;
  readonly #catalog: Radar['catalog'];
  readonly #volumes: Radar['volumes'];

  constructor(context: ServerContext, { catalog, volumes }: Radar) {
    this.#catalog = catalog;
    this.#context = context;
    this.#volumes = volumes;
  }

  /**
   * A sweep whose only moment is the `momentName` of `product`; null when the cut lacks the product.
   * HCA reads up to `getLastClassInputIndex`.
   */
  async getProductSweep(
    scan: Scan,
    cutIndex: number,
    product: PatchProduct,
  ): Promise<PackedSweep | null> {
    const hasProduct = (cut: PackedCut) => findProductSweep(cut, product) !== undefined;
    const cut = await this.#volumes.getCut(scan, cutIndex, hasProduct);
    const sourceSweep = cut && findProductSweep(cut, product);
    if (!sourceSweep) return null;

    switch (product) {
      case 'VEL':
        return (await this.getDealiasStep(scan, cutIndex)).sweep;
      case 'KDP':
        return this.#getKdp(scan, cutIndex, sourceSweep);
      case 'HCA':
        return this.#getClasses(scan, cutIndex);
      default:
        return sourceSweep;
    }
  }

  /** Each step continues from the one before it, so this also dealiases the earlier cuts. */
  getDealiasStep(scan: Scan, cutIndex: number): Promise<DealiasStep> {
    if (cutIndex < 0) return Promise.resolve(INITIAL_DEALIAS_STEP);
    return this.#getOrCompute(scan, `cuts/${cutIndex}/dealiased`, async () => {
      const previousStep = await this.getDealiasStep(scan, cutIndex - 1);
      const cut = await this.#getCutWithVelocity(scan, cutIndex);
      const sweep = cut && findSweepWithMoment(cut, 'VEL');
      if (!sweep) return { ...previousStep, sweep: null };
      return this.#runTask(scan, 'runDealiasStep', {
        sweep: pickMoments(sweep, DEALIAS_MOMENT_NAMES),
        packedState: previousStep.packedState,
      });
    });
  }

  /** The rotation in all the cuts of the scan's detail; empty when none has velocity. */
  async getVolumeRotation(scan: Scan): Promise<RotationFrame[]> {
    const lastCutIndex = findLastVelocityCutIndex(await this.#volumes.getDetail(scan));
    return lastCutIndex === undefined ? [] : this.getRotation(scan, lastCutIndex);
  }

  /** The rotation in cuts 0 to `lastCutIndex`. */
  getRotation(scan: Scan, lastCutIndex: number): Promise<RotationFrame[]> {
    return this.#getOrCompute(scan, `cuts/${lastCutIndex}/rotation`, async () => {
      const cuts = await this.#getCuts(scan, lastCutIndex);
      const unchangedFrames = this.#findUnchangedRotation(scan, cuts);
      if (unchangedFrames) return unchangedFrames;

      const sweeps: PackedSweep[] = [];
      const dealiasedSweeps: (PackedSweep | null)[] = [];
      for (const cut of cuts) {
        const step = await this.getDealiasStep(scan, cut.cutIndex);
        for (const sweep of cut.sweeps) {
          sweeps.push(pickMoments(sweep, ROTATION_MOMENT_NAMES));
          dealiasedSweeps.push(sweep === findSweepWithMoment(cut, 'VEL') ? step.sweep : null);
        }
      }
      const antenna = getAntenna(scan);
      return this.#runTask(scan, 'findRotation', { sweeps, dealiasedSweeps, antenna });
    });
  }

  /** The layer that the classes of a cut assume. Reads up to `getLastClassInputIndex`. */
  getMeltingLayer(scan: Scan, cutIndex: number): Promise<MeltingLayer> {
    const lastCutIndex = getLastClassInputIndex(cutIndex);
    return this.#getOrCompute(scan, `cuts/${lastCutIndex}/melting-layer`, async () => {
      const layer = await this.#estimateMeltingLayer(scan, lastCutIndex);
      if (layer.source === 'brightBand') return layer;
      // Steep tilts show the band best, and only the previous volume is sure to have them yet.
      const earlierLayer = await this.#getEarlierMeltingLayer(scan).catch(ignoreUpstreamError);
      return earlierLayer?.source === 'brightBand' ? earlierLayer : layer;
    });
  }

  /** The mean motion of the cells since `previousScan`; null when none could be matched. */
  getTrackedMotion(previousScan: Scan, scan: Scan): Promise<StormMotion | null> {
    return this.#getOrCompute(scan, `motion-since/${getScanKey(previousScan)}`, async () => {
      const [previousSweep, currentSweep] = await Promise.all([
        this.getProductSweep(previousScan, 0, 'REF'),
        this.getProductSweep(scan, 0, 'REF'),
      ]);
      if (!previousSweep || !currentSweep) return null;
      return this.#runTask(scan, 'trackCells', { previousSweep, currentSweep });
    });
  }

  /** A live volume is searched after each cut, and most upper cuts leave the result as it was. */
  #findUnchangedRotation(scan: Scan, cuts: PackedCut[]): RotationFrame[] | undefined {
    const earlierCuts = cuts.slice(0, -1);
    const earlierKey = getCacheKey(scan, `cuts/${earlierCuts.length - 1}/rotation`);
    const bytes = getScanStorage(this.#context, scan).responseCache.getIfLoaded(earlierKey);
    if (!bytes) return undefined;

    const frames = deserialize(bytes) as RotationFrame[];
    const earlierTiltsDeg = earlierCuts
      .filter((cut) => findSweepWithMoment(cut, 'VEL') && findSweepWithMoment(cut, 'REF'))
      .map((cut) => cut.tiltDeg);
    return canCutChangeRotation(frames, earlierTiltsDeg, cuts.at(-1)!.tiltDeg) ? undefined : frames;
  }

  async #estimateMeltingLayer(scan: Scan, lastCutIndex: number): Promise<MeltingLayer> {
    const cuts = await this.#getCuts(scan, lastCutIndex);
    return this.#runTask(scan, 'findMeltingLayer', {
      sweeps: cuts.flatMap((cut) => findProductSweep(cut, 'HCA') ?? []),
      antenna: getAntenna(scan),
      timeMs: getScanStartTimeMs(scan.scanId),
    });
  }

  async #getEarlierMeltingLayer(scan: Scan): Promise<MeltingLayer | null> {
    const previousScan = await findPreviousScan(this.#catalog, scan);
    if (!previousScan) return null;
    const lastCutIndex = getCompleteCutCount(await this.#volumes.getDetail(previousScan)) - 1;
    return this.#getOrCompute(previousScan, `cuts/${lastCutIndex}/own-melting-layer`, () =>
      this.#estimateMeltingLayer(previousScan, lastCutIndex),
    );
  }

  #getKdp(scan: Scan, cutIndex: number, sweep: PackedSweep): Promise<PackedSweep | null> {
    return this.#getOrCompute(scan, `cuts/${cutIndex}/kdp`, () =>
      this.#runTask(scan, 'computeKdpSweep', sweep),
    );
  }

  #getClasses(scan: Scan, cutIndex: number): Promise<PackedSweep | null> {
    return this.#getOrCompute(scan, `cuts/${cutIndex}/classes`, async () => {
      const [cut, meltingLayer, frames] = await Promise.all([
        this.#getCutWithVelocity(scan, cutIndex),
        this.getMeltingLayer(scan, cutIndex),
        this.getRotation(scan, getLastClassInputIndex(cutIndex)),
      ]);
      const antenna = getAntenna(scan);
      return (
        cut && this.#runTask(scan, 'computeClassSweep', { cut, meltingLayer, frames, antenna })
      );
    });
  }

  /** Waits for the cut's Doppler sweep, or for the end of a cut that has none. */
  #getCutWithVelocity(scan: Scan, cutIndex: number): Promise<PackedCut | null> {
    const hasVelocity = (cut: PackedCut) => findSweepWithMoment(cut, 'VEL') !== undefined;
    return this.#volumes.getCut(scan, cutIndex, hasVelocity);
  }

  async #getCuts(scan: Scan, lastCutIndex: number): Promise<PackedCut[]> {
    const cuts: PackedCut[] = [];
    for (let cutIndex = 0; cutIndex <= lastCutIndex; cutIndex++) {
      const cut = await this.#getCutWithVelocity(scan, cutIndex);
      if (!cut) break;
      cuts.push(cut);
    }
    return cuts;
  }

  async #getOrCompute<Value>(
    scan: Scan,
    name: string,
    computeValue: () => Promise<Value>,
  ): Promise<Value> {
    const { responseCache } = getScanStorage(this.#context, scan);
    const bytes = await responseCache.getOrCreate(getCacheKey(scan, name), async () =>
      serialize(await computeValue()),
    );
    return deserialize(bytes) as Value;
  }

  /** At the priority of decoding, so that every patch that is ready to render goes first. */
  #runTask<Name extends TaskName>(scan: Scan, name: Name, input: TaskInput<Name>) {
    return this.#context.workerPool.runTask(name, input, getScanPriority(scan, 'decode'));
  }
}

function getCacheKey(scan: Scan, name: string): string {
  return `${getScanKey(scan)}/analysis/${name}`;
}

/** The listed position, which the map also draws from. Older files hold none. */
function getAntenna({ siteId }: Scan): AntennaLocation {
  const { lat, lon, elevationM } = findSite(siteId)!;
  return { lat, lon, elevationM };
}
