import type { HistoricEvent } from '@tornado/model/historic-event';
import { projectToScreen, type Point } from '@tornado/render/camera';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, G, LinearGradient, Rect, Stop, Text as SvgText } from 'react-native-svg';

import { Text } from '../../ui/text';
import { ThemeNameContext } from '../../ui/theme';
import { COLORS, FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { Catalogue } from './catalogue-store';
import { formatEventDate, formatStates } from './event-text';
import { listEventTowns } from './event-towns';
import { RatingBadge } from './rating-badge';
import { TrackPicture, type PictureLayout, type PictureView } from './track-picture';

export const FEATURED_CARD_SIZE = { width: 244, height: 200 };
const LAYOUT: PictureLayout = {
  size: FEATURED_CARD_SIZE,
  padding: { top: 22, right: 20, bottom: 62, left: 20 },
  trackWidth: 3.5,
  boundaryWidth: 0.7,
  hasGlow: true,
};
const BACKGROUND_COLOR = '#16202E';
const MAX_LABEL_COUNT = 3;
const LABEL_SIZE = { width: 72, height: 20 };

interface FeaturedCardProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  onPress: () => void;
}

/** Dark in both themes. */
export function FeaturedCard({ event, catalogue, onPress }: FeaturedCardProps) {
  const renderLabels = useCallback(
    (view: PictureView) => <TownLabels event={event} view={view} />,
    [event],
  );
  const subtitle = `${formatEventDate(event)} · ${event.states.length > 1 ? event.states.join('–') : formatStates(event)}`;
  return (
    <ThemeNameContext value="dark">
      <View style={styles.card}>
        {/* Outside the button, since the town names are not part of its label. */}
        <View style={StyleSheet.absoluteFill}>
          <TrackPicture
            event={event}
            catalogue={catalogue}
            layout={LAYOUT}
            renderLabels={renderLabels}
          />
        </View>
        <Touchable
          aria-label={`Featured: ${event.name}, ${subtitle}, ${event.rating}`}
          style={styles.button}
          onPress={onPress}
        >
          <View style={styles.caption}>
            <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
              {event.name}
            </Text>
            <Text variant="detail" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
              {subtitle}
            </Text>
          </View>
          <RatingBadge event={event} />
        </Touchable>
      </View>
    </ThemeNameContext>
  );
}

function TownLabels({ event, view }: { event: HistoricEvent; view: PictureView }) {
  const gradientId = `caption-shade-${event.id}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.62} stopColor={COLORS.dark.page} stopOpacity={0} />
          <Stop offset={0.85} stopColor={COLORS.dark.page} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Rect {...view.size} fill={`url(#${gradientId})`} />
      {placeTownLabels(event, view).map(({ name, x, y }) => (
        <G key={name} fill={COLORS.dark.text}>
          <Circle cx={x} cy={y} r={2.5} stroke={BACKGROUND_COLOR} />
          {[3, 0].map((haloWidth) => (
            <SvgText
              key={haloWidth}
              x={x}
              y={y - 8}
              textAnchor="middle"
              fontSize={11}
              fontFamily={FONT_FAMILY.medium}
              stroke={BACKGROUND_COLOR}
              strokeWidth={haloWidth}
              strokeLinejoin="round"
            >
              {name}
            </SvgText>
          ))}
        </G>
      ))}
    </>
  );
}

/** A label that would touch another or an edge is dropped. */
function placeTownLabels(event: HistoricEvent, { camera, size }: PictureView) {
  const labels: (Point & { name: string })[] = [];
  for (const town of listEventTowns(event)) {
    const { x, y } = projectToScreen(town, camera, size);
    const isInside =
      Math.abs(x - size.width / 2) < (size.width - LABEL_SIZE.width) / 2 &&
      y > LABEL_SIZE.height + SPACING.sm &&
      y < size.height - LAYOUT.padding.bottom;
    const isClear = labels.every(
      (label) =>
        Math.abs(label.x - x) > LABEL_SIZE.width || Math.abs(label.y - y) > LABEL_SIZE.height,
    );
    if (isInside && isClear) labels.push({ name: town.name, x, y });
  }
  return labels.slice(0, MAX_LABEL_COUNT);
}

const styles = StyleSheet.create({
  card: {
    ...FEATURED_CARD_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.dark.line,
    backgroundColor: BACKGROUND_COLOR,
  },
  button: {
    flex: 1,
    flexDirection: 'column-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: SPACING.md,
  },
  caption: { maxWidth: '100%' },
});
