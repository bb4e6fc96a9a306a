import { FLOOD_LEVELS } from '@tornado/model/road-flood';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { useIsShowingNow } from '../warnings/use-map-time';
import { LevelSwatch } from './flood-swatch';
import { LEVEL_NAMES } from './flood-text';
import { useFloodProblems } from './use-flood-problems';
import type { RoadFlood } from './use-road-flood';

/** Beside a road's line, "Elevated" alone would read as a raised road. */
const KEY_LABELS = { ...LEVEL_NAMES, elevated: 'Elevated risk' };

/** The key, the estimate's time and its problems, floating over the map. */
export function FloodLegend({ flood, onPress }: { flood: RoadFlood; onPress: () => void }) {
  const styles = useStyles();
  const format = useViewerFormat();
  const problems = useFloodProblems(flood);
  // The note stays for the whole loop, so that the legend keeps its size during playback.
  const isPlaying = useViewerState((state) => state.isPlaying);
  const isReplaying = !useIsShowingNow() || isPlaying;
  const { estimate } = flood;

  let title = problems.length > 0 ? 'Road flood estimate' : 'Loading road flood estimate…';
  if (estimate) title = `Road flood estimate · ${format.formatTime(estimate.timeMs)}`;
  if (estimate && flood.tileStatus === 'loading') title += ' · loading…';

  return (
    <Touchable
      testID="flood-legend"
      accessibilityHint="Lists the roads at risk"
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.lines}>
        <Text variant="label" isTabular>
          {title}
        </Text>
        {estimate && isReplaying && (
          <Text variant="caption">For that time, not this radar frame.</Text>
        )}
        {estimate && (
          <View style={styles.key}>
            {FLOOD_LEVELS.map((level) => (
              <View key={level} style={styles.keyItem}>
                <LevelSwatch level={level} />
                <Text variant="caption" color="muted">
                  {KEY_LABELS[level]}
                </Text>
              </View>
            ))}
          </View>
        )}
        <Text variant="caption" color={problems.length > 0 ? 'caution' : 'muted'}>
          {problems.join(' ') || 'Unmarked roads can flood too.'}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" size={SIZE.smallIcon} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  lines: { flexShrink: 1, gap: 2 },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  keyItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
}));
