import { getCompleteCutCount, type ScanDetail } from '@tornado/model/radar-api';

import type { ServerContext } from '../context.ts';
import { createNotFoundError } from '../http/api-error.ts';
import type { PackedCut } from '../radar/packed-sweep.ts';
import type { CutPredicate } from '../radar/pending-volume.ts';
import type { ScanCatalog } from '../radar/scan-catalog.ts';
import type { Scan } from '../radar/scan.ts';
import type { VolumeDecoder } from '../radar/volume-decoder.ts';
import { VolumeStore } from '../radar/volume-store.ts';
import type { LiveVolume } from './live-volume.ts';
import { summarizeLoggedVolume, type LiveVolumes } from './live-volumes.ts';

/** Also answers for a volume that is being scanned, at once and with the sweeps that have ended. */
export class LiveVolumeStore extends VolumeStore {
  readonly #liveVolumes: LiveVolumes;

  constructor(context: ServerContext, decodeVolume: VolumeDecoder, liveVolumes: LiveVolumes) {
    super(context, decodeVolume);
    this.#liveVolumes = liveVolumes;
  }

  override async getDetail(scan: Scan): Promise<ScanDetail> {
    return (await this.#findGrowingVolume(scan))?.detail ?? super.getDetail(scan);
  }

  /** Throws a 404 ApiError for a cut that is still to come, because null would be cached as final. */
  override async getCut(
    scan: Scan,
    cutIndex: number,
    isSufficient?: CutPredicate,
  ): Promise<PackedCut | null> {
    const volume = await this.#findGrowingVolume(scan);
    if (!volume) return super.getCut(scan, cutIndex, isSufficient);

    const cut = volume.getCut(cutIndex);
    if (cut && (cutIndex < getCompleteCutCount(volume.detail) || isSufficient?.(cut))) return cut;
    throw createNotFoundError(`Scan ${scan.scanId} has not finished cut ${cutIndex}`);
  }

  async #findGrowingVolume(scan: Scan): Promise<LiveVolume | undefined> {
    const logged = await findLoggedVolume(this.#liveVolumes, scan);
    return logged?.status === 'scanning' ? this.#liveVolumes.loadVolume(logged) : undefined;
  }
}

/** Reads a followed volume from the log, or from its archive file when that has the same data. */
export function createLiveVolumeDecoder(
  liveVolumes: LiveVolumes,
  catalog: ScanCatalog,
  decodeFile: VolumeDecoder,
): VolumeDecoder {
  return async (scan, onSweep) => {
    const logged = await findLoggedVolume(liveVolumes, scan);
    const volume = logged?.status === 'ended' && (await liveVolumes.loadVolume(logged));
    if (volume) {
      for (const sweep of volume.sweeps) onSweep(sweep);
      return volume.detail;
    }
    if (!logged || logged.hasGap || logged.status === 'scanning') return decodeFile(scan, onSweep);

    const { revision } = await catalog.getArchivedScan(scan);
    return { ...(await decodeFile({ ...scan, revision }, onSweep)), revision: scan.revision };
  };
}

/** Reloads the log, because the client may have heard of the scan from a process that is ahead. */
async function findLoggedVolume(liveVolumes: LiveVolumes, { siteId, scanId, revision }: Scan) {
  if (!liveVolumes.mayBeLogged(scanId)) return undefined;
  const loggedVolumes = await liveVolumes.reloadLoggedVolumes(siteId);
  return loggedVolumes.find(
    (logged) => logged.scanId === scanId && summarizeLoggedVolume(logged).revision === revision,
  );
}
