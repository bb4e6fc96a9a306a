import { describeFailure } from '../../../services/describe-failure';
import { Banner } from '../../../ui/banner';
import { findNearestSite } from '../../sites/nearest-site';
import type { FrameState } from '../frames/frame-state';
import { getProductInfo } from '../products';
import {
  useFrameState,
  useViewerFormat,
  useViewerSession,
  useViewerState,
} from '../viewer-context';
import { getFreshness, getNewestSweepTimeMs } from './freshness';
import { useScanListStatus } from './scan-list-status';

export const NO_ARCHIVED_RADAR_MESSAGE = 'No radar archived for this site and time.';

function findFrameProblem({ scans, frames, statuses, selectedIndex, picture }: FrameState) {
  if (scans.length === 0) return 'unreadable';
  if (frames.length === 0) return 'missing-product';
  if (statuses[selectedIndex] === 'failed') return 'download-failed';
  return picture?.frame.scan.detail?.problems.length ? 'damaged' : null;
}

/** Explains the most important reason, if any, why the map is empty, old or incomplete. */
export function ViewerNotice() {
  const { source } = useViewerSession();
  const { formatDuration } = useViewerFormat();
  const siteId = useViewerState((state) => state.site.id);
  const { status, error, fetchTimeMs, retryLoading } = useScanListStatus();
  const problem = useFrameState(findFrameProblem);
  const downloadError = useFrameState((state) => state.downloadError);
  // Measured at the last fetch, so that time spent in the background is not blamed on the radar.
  const silenceMs = fetchTimeMs - (useFrameState(getNewestSweepTimeMs) ?? fetchTimeMs);
  const retryAction = { label: 'Try again', onPress: retryLoading };

  if (status === 'loading') return null;
  if (status === 'offline') return <OfflineBanner onRetry={retryLoading} />;
  if (status === 'failed') {
    const message = `Can’t get scans from ${siteId}. ${describeFailure(error)}`;
    return <Banner tone="error" message={message} action={retryAction} />;
  }
  if (status === 'empty') {
    const message = source.isLive
      ? `${siteId} has sent no recent scans. It may be down.`
      : NO_ARCHIVED_RADAR_MESSAGE;
    return <OtherSiteBanner message={message} />;
  }
  if (problem === 'unreadable') {
    return <OtherSiteBanner message={`The scans from ${siteId} are too damaged to show.`} />;
  }
  if (problem === 'missing-product') return <MissingProductBanner />;
  if (problem === 'download-failed') {
    const message = `The selected sweep didn’t load. ${describeFailure(downloadError)}`;
    return <Banner tone="error" message={message} action={retryAction} />;
  }
  if (source.isLive && getFreshness(silenceMs) === 'stale') {
    const message = `Not live: ${siteId} has sent nothing for ${formatDuration(silenceMs)}.`;
    return <OtherSiteBanner message={message} />;
  }
  if (problem === 'damaged') {
    return <Banner tone="caution" message="Part of this scan is missing. Gaps may hide storms." />;
  }
  return null;
}

function OfflineBanner({ onRetry }: { onRetry: () => void }) {
  const { formatTime } = useViewerFormat();
  const timeMs = useFrameState((state) => state.picture?.timeMs);
  const message =
    timeMs === undefined
      ? 'Offline – radar will load when you reconnect'
      : `Offline – showing data from ${formatTime(timeMs)}`;
  return <Banner tone="offline" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
}

function MissingProductBanner() {
  const productName = useViewerState((state) => getProductInfo(state.view.product).name);
  const updateView = useViewerState((state) => state.updateView);
  return (
    <Banner
      message={`${productName} isn’t in these scans.`}
      action={{ label: 'Show reflectivity', onPress: () => updateView({ product: 'REF' }) }}
    />
  );
}

/** Offers the radar that is next nearest to the area in view. */
function OtherSiteBanner({ message }: { message: string }) {
  const siteId = useViewerState((state) => state.site.id);
  const camera = useViewerState((state) => state.view.camera);
  const selectSite = useViewerState((state) => state.selectSite);
  const otherSite = findNearestSite(camera, siteId);
  const action = otherSite
    ? { label: `Use ${otherSite.id}`, onPress: () => selectSite(otherSite, camera) }
    : undefined;
  return <Banner tone="caution" message={message} action={action} />;
}
