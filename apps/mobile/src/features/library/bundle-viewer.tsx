import { useNavigation } from '@react-navigation/native';
import type { MomentBundle } from '@tornado/model/saved-moment-bundle';
import Film from 'lucide-react-native/icons/film';
import { useMemo } from 'react';

import { useIsOnline } from '../../services/use-device-status';
import { Text } from '../../ui/text';
import { MARGIN, SPACING } from '../../ui/tokens';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { PlayerTitle } from '../player/player-title';
import { Viewer } from '../viewer/viewer';
import { useFrameState, useViewerFormat } from '../viewer/viewer-context';
import { ViewerProvider } from '../viewer/viewer-provider';
import { createBundleFrameSource } from './bundle-frame-source';
import { getArchiveFeature } from './moment-access';
import { useBundleFeatures } from './use-bundle-features';

interface BundleViewerProps {
  /** The id of the moment or of the share. */
  id: string;
  isSaved: boolean;
  title: string;
  bundle: MomentBundle;
}

/** One moment in 2D, for every tier and without a connection. */
export function BundleViewer({ id, isSaved, title, bundle }: BundleViewerProps) {
  const { view } = bundle;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { runIfUnlocked } = useFeatureGate(getArchiveFeature(view));
  const source = useMemo(() => createBundleFrameSource(id, bundle), [id, bundle]);
  const { layers, notices } = useBundleFeatures(bundle);
  const replayAction = {
    label: 'Replay',
    icon: Film,
    isDisabled: !isOnline,
    onPress: () => runIfUnlocked(() => navigation.navigate('Player', { view })),
  };

  return (
    <ViewerProvider key={id} source={source} initialView={{ ...view, mode: '2d', gridView: null }}>
      <Viewer
        title={<PlayerTitle eventTitle={title} isSiteFixed />}
        layers={layers}
        notices={notices}
        actions={[replayAction]}
        playback={<MomentTime />}
        momentId={isSaved ? id : undefined}
        is2dOnly
      />
    </ViewerProvider>
  );
}

const TIME_STYLE = { paddingHorizontal: MARGIN.page, paddingVertical: SPACING.md };

function MomentTime() {
  const { formatDateTime } = useViewerFormat();
  const timeMs = useFrameState((state) => state.picture?.timeMs);
  return (
    <Text testID="moment-time" variant="bodyStrong" style={TIME_STYLE}>
      {timeMs !== undefined && `${formatDateTime(timeMs)} · `}
      <Text color="muted">Not live</Text>
    </Text>
  );
}
