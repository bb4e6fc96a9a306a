import type { MomentBundle } from '@tornado/model/saved-moment-bundle';

import type { FrameSource } from '../viewer/frames/frame-source';

/** The key of an analysis response in a bundle. */
export function getAnalysisName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** The one sweep of a saved or shared moment. It makes no request. */
export function createBundleFrameSource(id: string, bundle: MomentBundle): FrameSource {
  const { scan, analyses } = bundle;
  return {
    key: `bundle/${id}`,
    isLive: false,
    fetchScanList: () =>
      Promise.resolve({ serverTimeMs: scan.startTimeMs, scans: [{ ...scan, detail: scan }] }),
    fetchScanDetail: () => Promise.resolve(scan),
    fetchPatch({ product, region }) {
      const entries = bundle.patches.filter((entry) => entry.product === product);
      const entry = entries.at(region === 'overview' ? 0 : -1);
      // Two patches are an overview and a window, and neither can replace both.
      return entry && (region !== 'full' || entries.length === 1)
        ? Promise.resolve(entry.patch)
        : Promise.reject(new Error(`The bundle has no ${region} patch of ${product}`));
    },
    fetchAnalysis: (path, schema) => schema.parseAsync(analyses[getAnalysisName(path)]),
  };
}
