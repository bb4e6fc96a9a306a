import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { ViewerSheet } from '../viewer/layout/viewer-sheet';
import { useScanListStatus } from '../viewer/status/scan-list-status';
import {
  useFrameState,
  useViewerFormat,
  useViewerSession,
  useViewerState,
} from '../viewer/viewer-context';
import { hasTwoPanes } from '../viewer/viewer-store';
import type { RotationMarker } from './marker';
import { MarkerRows } from './marker-rows';
import { describeCouplets, describeOfficialRotation } from './status-text';
import { useCouplets } from './use-couplets';
import { useOfficialMarkers } from './use-official-markers';

/**
 * Says what the couplet search found, since a map without rings could mean anything. It opens the
 * list of markers, which also reaches those off screen and serves screen readers.
 */
export function RotationSummary() {
  const { viewerStore } = useViewerSession();
  const [isOpen, setIsOpen] = useState(false);
  const selectMarker = (selectedMarker: RotationMarker) => {
    setIsOpen(false);
    viewerStore.setState({ selectedMarker });
  };
  const openList = () => {
    viewerStore.setState({ isPlaying: false });
    setIsOpen(true);
  };
  return (
    <>
      <SummaryChip onPress={openList} />
      <ViewerSheet title="Rotation" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RotationList onSelect={selectMarker} />
      </ViewerSheet>
    </>
  );
}

function SummaryChip({ onPress }: { onPress: () => void }) {
  const format = useViewerFormat();
  const hasPicture = useFrameState((state) => state.picture !== null);
  const isMapCompact = useViewerState(
    (state) => hasTwoPanes(state) || state.tool !== null || state.isAdjustingMotion,
  );
  const isOffline = useScanListStatus().status === 'offline';
  const couplets = useCouplets();
  const official = useOfficialMarkers();
  // Offline has its own banner.
  const hasOfficialFailed =
    !isOffline &&
    [official.tvs, official.mesocyclones].some(({ status }) => status === 'sourceFailed');
  const isOff = couplets.status === 'off';
  if (!hasPicture || (isOff && !hasOfficialFailed)) return null;
  // The chip could cover a crosshair or an arrow, and the rings already show what was found.
  if (isMapCompact && couplets.markers.length > 0 && !hasOfficialFailed) return null;

  const hasProblem = hasOfficialFailed || ['failed', 'noVelocity'].includes(couplets.status);
  return (
    <Chip
      testID="rotation-summary"
      variant="floating"
      label={isOff ? 'Couldn’t load official markers' : describeCouplets(couplets, format)}
      icon={hasProblem ? TriangleAlert : undefined}
      trailingIcon={ChevronRight}
      style={styles.chip}
      onPress={onPress}
    />
  );
}

function RotationList({ onSelect }: { onSelect: (marker: RotationMarker) => void }) {
  const format = useViewerFormat();
  const couplets = useCouplets();
  const official = useOfficialMarkers();
  const coupletText = describeCouplets(couplets, format);
  return (
    <View style={styles.sections}>
      <Section
        title="Found by this app"
        footnote="Radar misses some tornadoes, most of all small or distant ones. Always follow official warnings."
      >
        {couplets.status === 'failed' ? (
          <Banner
            tone="error"
            message={coupletText}
            action={{ label: 'Try again', onPress: couplets.retryLoading }}
          />
        ) : (
          <Text color="muted">{coupletText}</Text>
        )}
        <MarkerRows markers={couplets.markers} onSelect={onSelect} />
      </Section>
      <Section title="National Weather Service">
        <Text color="muted">{describeOfficialRotation(official, format)}</Text>
        <MarkerRows
          markers={[...official.tvs.markers, ...official.mesocyclones.markers]}
          onSelect={onSelect}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
  sections: { gap: SPACING.xl },
});
