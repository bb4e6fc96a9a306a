import type { Subscription } from '@tornado/model/live-api';
import type { Patch } from '@tornado/model/patch';
import { MAX_RADAR_RANGE_M, parsePatchRegion, type PatchWindow } from '@tornado/model/patch-window';
import type { PatchProduct } from '@tornado/model/product';
import { pickMoments } from '@tornado/model/volume';
import { isSameTilt } from '@tornado/science/cuts';
import { normalizeAzimuthDeg } from '@tornado/science/geodesy';
import { findProductSweep } from '@tornado/science/patches/products';
import { LRUCache } from 'lru-cache';

import type { VolumeAnalysis } from '../analysis/volume-analysis.ts';
import type { PackedSweep } from '../radar/packed-sweep.ts';
import type { Scan } from '../radar/scan.ts';
import type { TaskInput, TaskName } from '../workers/tasks.ts';
import type { WedgeSource } from './live-volume.ts';
import type { WedgeQueue } from './wedge-queue.ts';
import { getWedgeSector, type RangeInterval } from './wedge-tasks.ts';

const MAX_SHARED_FILTERS = 10_000;
const WHOLE_SWEEP: PatchWindow = {
  startAzimuthDeg: 0,
  azimuthSpanDeg: 360,
  minRangeM: 0,
  maxRangeM: MAX_RADAR_RANGE_M,
};

/** The wedges that one viewer asked for. */
export interface WedgeFilter {
  products: PatchProduct[];
  tiltDeg: number;
  window: PatchWindow;
}

export interface WedgeDependencies {
  wedgeQueue: WedgeQueue;
  analysis: VolumeAnalysis;
}

const filtersByKey = new LRUCache<string, WedgeFilter>({ max: MAX_SHARED_FILTERS });

/** Equal subscriptions get the same object, so that a wedge is matched once for all of them. */
export function getWedgeFilter({ wedges }: Subscription): WedgeFilter | undefined {
  if (!wedges) return undefined;
  const key = JSON.stringify(wedges);
  const filter = filtersByKey.get(key) ?? createWedgeFilter(wedges);
  filtersByKey.set(key, filter);
  return filter;
}

function createWedgeFilter(wedges: NonNullable<Subscription['wedges']>): WedgeFilter {
  const region = parsePatchRegion(wedges.region)!;
  // Classes depend on whole sweeps.
  const products = [...new Set(wedges.products)].filter((product) => product !== 'HCA');
  return { ...wedges, products, window: typeof region === 'string' ? WHOLE_SWEEP : region };
}

/** The socket messages of one wedge. Each is rendered at first use and shared by all viewers. */
export class WedgeMessages {
  readonly #dependencies: WedgeDependencies;
  readonly #scan: Scan;
  readonly #source: WedgeSource;
  readonly #sweep: PackedSweep;
  readonly #sector: ReturnType<typeof getWedgeSector>;
  readonly #patchesByProduct = new Map<PatchProduct, Promise<Patch | null>>();
  readonly #messagesByKey = new Map<string, Promise<Buffer | null>>();

  constructor(dependencies: WedgeDependencies, scan: Scan, source: WedgeSource) {
    this.#dependencies = dependencies;
    this.#scan = scan;
    this.#source = source;
    this.#sweep = source.cut.sweeps.at(-1)!;
    this.#sector = getWedgeSector(this.#sweep, source.firstRadialIndex);
  }

  /** One promise for each product. It resolves to null if this sweep does not supply the product. */
  listMessages({ products, tiltDeg, window }: WedgeFilter): Promise<Buffer | null>[] {
    if (!isSameTilt(tiltDeg, this.#source.cut.tiltDeg) || !this.#overlapsWindow(window)) return [];
    return products.map((product) =>
      getOrCreate(this.#messagesByKey, `${product}/${window.minRangeM}/${window.maxRangeM}`, () =>
        this.#renderMessage(product, window),
      ),
    );
  }

  #overlapsWindow({ startAzimuthDeg, azimuthSpanDeg }: PatchWindow): boolean {
    const offsetDeg = normalizeAzimuthDeg(this.#sector.startAzimuthDeg - startAzimuthDeg);
    return offsetDeg < azimuthSpanDeg || offsetDeg + this.#sector.azimuthSpanDeg > 360;
  }

  async #renderMessage(product: PatchProduct, ranges: RangeInterval): Promise<Buffer | null> {
    const patch = await getOrCreate(this.#patchesByProduct, product, () =>
      this.#createPatch(product),
    );
    if (!patch) return null;
    const header = { siteId: this.#scan.siteId, product, tiltDeg: this.#source.cut.tiltDeg };
    // Given a Uint8Array, `ws` would create a Buffer for each socket.
    return Buffer.from(await this.#runTask('renderWedge', { header, patch, ranges }));
  }

  async #createPatch(product: PatchProduct): Promise<Patch | null> {
    const sweep = await this.#getProductSweep(product);
    return sweep && this.#runTask('createWedgePatch', { sweep, product, sector: this.#sector });
  }

  async #getProductSweep(product: PatchProduct): Promise<PackedSweep | null> {
    const { cut } = this.#source;
    const sweep = findProductSweep(cut, product);
    if (sweep?.elevationNumber !== this.#sweep.elevationNumber) return null;
    if (product === 'KDP') return this.#runTask('computeKdpSweep', sweep);
    if (product !== 'VEL') return sweep;

    // Aliased wedges would wipe false couplets over the map, so the partial sweep is dealiased too.
    const { analysis } = this.#dependencies;
    const { packedState } = await analysis.getDealiasStep(this.#scan, cut.cutIndex - 1);
    const input = { sweep: pickMoments(this.#sweep, ['VEL', 'SW']), packedState };
    return (await this.#runTask('runDealiasStep', input)).sweep;
  }

  #runTask<Name extends TaskName>(name: Name, input: TaskInput<Name>) {
    return this.#dependencies.wedgeQueue.runTask(this.#scan, name, input);
  }
}

function getOrCreate<Key, Value>(values: Map<Key, Value>, key: Key, createValue: () => Value) {
  if (!values.has(key)) values.set(key, createValue());
  return values.get(key)!;
}
