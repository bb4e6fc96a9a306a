import { StackActions, useNavigation } from '@react-navigation/native';
import { getDossierFeature } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { TIER_NAMES } from '@tornado/model/tiers';
import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useScreenFit } from '../../ui/use-screen-fit';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { useFormat } from '../settings/use-format';
import type { Catalogue } from './catalogue-store';
import { formatEventDate, formatListTitle, listRowFacts } from './event-text';
import { RatingBadge } from './rating-badge';
import { TrackPicture, type PictureLayout } from './track-picture';

const THUMBNAIL_SIZE = 54;
/** Drawn at four times its size, since the map camera cannot zoom out far enough for 54 points. */
const THUMBNAIL_LAYOUT: PictureLayout = {
  size: { width: 216, height: 216 },
  padding: { top: 28, right: 28, bottom: 28, left: 28 },
  trackWidth: 9,
  boundaryWidth: 2,
  hasGlow: false,
};

interface EventRowProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  /** From the user. It replaces the row's other facts. */
  distanceM?: number;
  hasDivider?: boolean;
}

/** Opens the event's dossier or, if that is locked, the Paywall. */
export const EventRow = memo(function EventRow({
  event,
  catalogue,
  distanceM,
  hasDivider = true,
}: EventRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow } = useScreenFit();
  const format = useFormat();
  const feature = getDossierFeature(event.id);
  const gate = useFeatureGate(feature);

  const title = formatListTitle(event);
  const facts =
    distanceM === undefined
      ? listRowFacts(event, format)
      : [`${format.formatDistance(distanceM)} away`];
  const subtitle = [formatEventDate(event), ...facts].join(' · ');
  const ratingLabel = event.type === 'derecho' ? '' : `, ${event.rating}`;
  const lockLabel = gate.isUnlocked ? '' : `. ${TIER_NAMES[gate.requiredTier]} needed`;
  return (
    <Touchable
      testID="event-row"
      aria-label={`${title}${ratingLabel}, ${subtitle}${lockLabel}`}
      style={[styles.row, hasDivider && styles.divider]}
      onPress={() =>
        gate.runIfUnlocked(() =>
          navigation.dispatch(StackActions.push('Dossier', { eventId: event.id })),
        )
      }
    >
      <View style={styles.thumbnail}>
        <TrackPicture event={event} catalogue={catalogue} layout={THUMBNAIL_LAYOUT} />
      </View>
      <View style={styles.text}>
        <View style={[styles.titleLine, isNarrow && styles.wrappingLine]}>
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <RatingBadge event={event} />
          {isNarrow && <LockBadge feature={feature} />}
        </View>
        <Text variant="detail" color="muted">
          {subtitle}
        </Text>
      </View>
      {!isNarrow && <LockBadge feature={feature} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  divider: { borderTopWidth: 1, borderTopColor: colors.line },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.control,
  },
  text: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  wrappingLine: { flexWrap: 'wrap' },
  title: { flexShrink: 1 },
}));
