import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import ViewIcon from 'lucide-react-native/icons/view';
import { useCallback } from 'react';

import { useServices } from '../../services/services';
import { useFeatureGate } from '../paywall/use-feature-gate';
import type { ViewerAction } from '../viewer/layout/action-stack';
import { useFrameState, useViewerSession } from '../viewer/viewer-context';
import { useArSession, type ArState } from './use-ar-session';

export interface ArMode {
  state: ArState;
  onRetry: () => void;
  onError: (error: unknown) => void;
  onClose: () => void;
}

function useIsArSupported(): boolean {
  const { ar } = useServices();
  const { data: isSupported = false } = useQuery({
    queryKey: ['ar-support'],
    queryFn: () => ar?.isSupported() ?? false,
    // Until ARCore is installed its check needs the network, so a negative result is not final.
    staleTime: (query) => (query.state.data ? Infinity : 0),
  });
  return isSupported;
}

/** The viewer's AR button, omitted without support. `mode` is null while AR is closed. */
export function useArMode(): { actions: ViewerAction[]; mode: ArMode | null } {
  'use memo';
  const { source, viewerStore } = useViewerSession();
  const isSupported = useIsArSupported();
  const hasScans = useFrameState((frameState) => frameState.scans.length > 0);
  const feature = source.isLive ? 'liveAr' : 'archivedAr';
  const { isUnlocked, runIfUnlocked } = useFeatureGate(feature);
  const { state, startSession, failSession, closeSession } = useArSession();

  const openAr = () => {
    startSession();
    viewerStore.setState({ isPlaying: false });
  };
  const closeAr = useCallback(() => {
    closeSession();
    const { view, updateView } = viewerStore.getState();
    // The next session frames the map's area anew.
    if (view.mode === '2d' && view.gridView) updateView({ gridView: null });
  }, [closeSession, viewerStore]);

  // AR closes when another screen covers the viewer, and when the subscription lapses.
  useFocusEffect(useCallback(() => (isUnlocked ? closeAr : undefined), [closeAr, isUnlocked]));

  const action: ViewerAction = {
    label: 'AR',
    icon: ViewIcon,
    feature,
    isDisabled: !hasScans,
    onPress: () => runIfUnlocked(openAr),
  };
  return {
    actions: isSupported ? [action] : [],
    mode: state && { state, onRetry: startSession, onError: failSession, onClose: closeAr },
  };
}
