import {
  getHurricaneCategory,
  type HurricaneEvent,
  type Landfall,
} from '@tornado/model/historic-event';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { getIntensityColors } from '../archive/intensity-colors';
import { RatingBadge } from '../archive/rating-badge';
import {
  createEventFormat,
  formatHurricaneWind,
  formatLandfallPlace,
  type EventFormat,
} from './event-format';

const ESTIMATE_NOTE =
  'Entries marked “About” are estimated from the track between two recorded positions. Official figures may differ.';

export function LandfallCard({ event, format }: { event: HurricaneEvent; format: EventFormat }) {
  const { landfalls } = event;
  return (
    <Card>
      <Section
        title={
          landfalls[0]?.kind === 'closePass'
            ? 'Closest approach'
            : 'US landfalls at hurricane strength'
        }
        footnote={landfalls.some(({ kind }) => kind !== 'recorded') ? ESTIMATE_NOTE : undefined}
      >
        <View>
          {landfalls.map((landfall, index) => (
            <ListRow
              key={landfall.timeMs}
              title={`${landfall.nearestTown ? 'Near ' : ''}${formatLandfallPlace(landfall)}`}
              subtitle={describeLandfall(landfall, createEventFormat(format, landfall.timeZone))}
              trailing={
                <RatingBadge event={{ rating: `Cat ${getHurricaneCategory(landfall.windKt)}` }} />
              }
              hasDivider={index > 0}
            />
          ))}
        </View>
      </Section>
      <TrackLegend />
    </Card>
  );
}

function TrackLegend() {
  const theme = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {[0, 1, 2, 3, 4, 5].map((category) => (
        <View
          key={category}
          style={[styles.legendItem, { borderTopColor: getIntensityColors(category)[theme.name] }]}
        >
          <Text variant="caption" color="muted">
            {category === 0 ? 'Weaker' : `Cat ${category}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

function describeLandfall(
  { kind, timeMs, windKt, pressureHpa, isPostTropical }: Landfall,
  format: EventFormat,
): string {
  const { value, unit } = formatHurricaneWind(windKt, format);
  const intensity = [
    `${value} ${unit}`,
    pressureHpa !== null && `${pressureHpa} mb`,
    isPostTropical && 'Post-tropical',
  ];
  const prefix = kind === 'recorded' ? '' : 'About ';
  return `${prefix}${format.formatTime(timeMs)}, ${format.formatDate(timeMs)}\n${prefix}${intensity.filter(Boolean).join(' · ')}`;
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', gap: 2 },
  legendItem: { flex: 1, alignItems: 'center', paddingTop: SPACING.xxs, borderTopWidth: 4 },
});
