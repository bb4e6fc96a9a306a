import type { StormMotion } from '@tornado/model/storm-motion';
import { getTowns } from '@tornado/model/towns';
import { findTownsAhead } from '@tornado/science/storm-motion/towns-ahead';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { formatMotion, MOTION_SOURCE_LABELS } from '../storm-motion/motion-text';
import { useStormMotion } from '../storm-motion/use-storm-motion';
import { useViewerFormat } from '../viewer/viewer-context';
import type { RotationMarker } from './marker';

interface TownsAheadSectionProps {
  marker: RotationMarker;
  /** Replaces the mean motion of all storms. */
  officialMotion: StormMotion | null | undefined;
}

export function TownsAheadSection({ marker, officialMotion }: TownsAheadSectionProps) {
  const format = useViewerFormat();
  const meanMotion = useStormMotion(!officialMotion);
  const motion = officialMotion ?? meanMotion.motion;
  const sourceLabel = MOTION_SOURCE_LABELS[officialMotion ? 'official' : meanMotion.source];

  return (
    <Section
      title="Towns ahead"
      footnote="Times are estimates. Storms turn and speed up, so towns that aren’t listed can still be hit."
    >
      <Text variant="detail" color="muted">
        {motion ? `${sourceLabel}: ${formatMotion(motion, format)}` : sourceLabel}
      </Text>
      {motion && <TownList marker={marker} motion={motion} />}
    </Section>
  );
}

function TownList({ marker, motion }: { marker: RotationMarker; motion: StormMotion }) {
  const styles = useStyles();
  const { formatDistance, formatTime } = useViewerFormat();
  const townsAhead = useMemo(
    () => findTownsAhead({ ...marker.feature, timeMs: marker.timeMs }, motion, getTowns()),
    [marker, motion],
  );

  if (!townsAhead) return <Text>The storm is too slow to tell where it will go.</Text>;
  if (townsAhead.length === 0) return <Text>No mapped town lies on this heading nearby.</Text>;
  return (
    <View role="list">
      {townsAhead.map(({ town, distanceM, arrivalTimeMs }, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <Text style={styles.name}>{`${town.name}, ${town.state}`}</Text>
          <Text variant="detail" color="muted" isTabular>
            {distanceM > 0 ? formatDistance(distanceM) : 'Reached'}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {formatTime(arrivalTimeMs)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  name: { flex: 1 },
}));
