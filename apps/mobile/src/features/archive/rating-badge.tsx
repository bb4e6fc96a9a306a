import { getMagnitude, type HistoricEvent } from '@tornado/model/historic-event';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { getIntensityColors } from './intensity-colors';

interface RatingBadgeProps {
  event: Pick<HistoricEvent, 'rating'>;
  isLarge?: boolean;
}

/** Renders nothing for a derecho, which has no intensity scale. */
export function RatingBadge({ event, isLarge = false }: RatingBadgeProps) {
  const magnitude = getMagnitude(event);
  if (magnitude === null) return null;
  return (
    <View
      style={[
        isLarge ? styles.large : styles.small,
        { backgroundColor: getIntensityColors(magnitude).light },
      ]}
    >
      <Text
        variant={isLarge ? 'title' : 'label'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        style={styles.text}
      >
        {event.rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  small: { paddingHorizontal: SPACING.xs, paddingVertical: 1, borderRadius: SPACING.xs },
  large: { paddingHorizontal: SPACING.md, paddingVertical: 10, borderRadius: RADIUS.field },
  text: { color: '#FFFFFF' },
});
