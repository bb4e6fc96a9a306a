import { getScanFeature } from '@tornado/model/archive-access';
import Box from 'lucide-react-native/icons/box';

import { useFeatureGate } from '../paywall/use-feature-gate';
import { getSelectedScan } from '../viewer/frames/frame-state';
import type { ViewerAction } from '../viewer/layout/action-stack';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';

/** The viewer's 3D button. A 3D view that the user's tier does not cover is shown in 2D. */
export function useStorm3dMode(): { is3d: boolean; action: ViewerAction } {
  'use memo';
  const { source, viewerStore } = useViewerSession();
  const siteId = useViewerState((state) => state.view.siteId);
  const isRequested = useViewerState((state) => state.view.mode === '3d');
  const feature = useFrameState((state) => {
    const startTimeMs = getSelectedScan(state)?.startTimeMs ?? 0;
    return getScanFeature({ siteId, startTimeMs, isLive: source.isLive }, '3d');
  });
  const hasScans = useFrameState((state) => state.scans.length > 0);
  const { isUnlocked, runIfUnlocked } = useFeatureGate(feature);
  const enter3d = () => {
    viewerStore.setState({ isPlaying: false });
    viewerStore.getState().updateView({ mode: '3d', gridView: null });
  };
  return {
    is3d: isRequested && isUnlocked,
    action: {
      label: '3D',
      icon: Box,
      feature,
      isDisabled: !hasScans,
      onPress: () => runIfUnlocked(enter3d),
    },
  };
}
