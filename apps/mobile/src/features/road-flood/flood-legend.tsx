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
  const timeNote = estimate && isReplaying ? 'For that time, not this radar frame.' : undefined;

  return (
    <Touchable
      testID="flood-legend"
      aria-label={[title, timeNote, ...problems].filter(Boolean).join(' ')}
      accessibilityHint="Lists the roads at risk"
      style={styles.card}
      onPress={onPress}
    >
      <View style={styles.lines}>
        <Text variant="label" isTabular>
          {title}
        </Text>
        {timeNote && <Text variant="caption">{timeNote}</Text>}
        {estimate && (
          <View style={styles.key}>
            {FLOOD_LEVELS.map((level) => (
              <View key={level} style={styles.keyItem}>
                <LevelSwatch level={level} />
                <Text variant="caption" color="muted">
                  {LEVEL_NAMES[level]}
                </Text>
              </View>
            ))}
          </View>
        )}
        {problems.length > 0 && (
          <Text variant="caption" color="caution">
            {problems.join(' ')}
          </Text>
        )}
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
