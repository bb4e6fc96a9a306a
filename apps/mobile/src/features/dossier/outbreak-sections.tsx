import type { OutbreakEvent } from '@tornado/model/historic-event';
import { sortEvents } from '@tornado/science/catalogue/select-events';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import type { Catalogue } from '../archive/catalogue-store';
import { EventRow } from '../archive/event-row';
import { getIntensityColors } from '../archive/intensity-colors';
import { DossierSection } from './dossier-section';

const FOLDED_ROW_COUNT = 5;
const OUTBREAK_RULE =
  'We count an outbreak as ten or more tornadoes rated 2 or higher, in a run with no gap of over six hours between those rated 1 or higher.';

export function RatingChart({ event }: { event: OutbreakEvent }) {
  const theme = useTheme();
  const maxCount = Math.max(...event.countsByMagnitude);
  const rows = event.countsByMagnitude.map((count, magnitude) => (
    <View key={magnitude} accessible style={styles.row}>
      <Text variant="label" style={styles.label}>
        {event.rating.slice(0, -1) + magnitude}
      </Text>
      <View style={styles.lane}>
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * count) / maxCount}%`,
              backgroundColor: getIntensityColors(magnitude)[theme.name],
            },
          ]}
        />
      </View>
      <Text variant="detail" isTabular style={[styles.label, styles.count]}>
        {count}
      </Text>
    </View>
  ));
  return (
    <Card>
      <Section title="Tornadoes by rating" footnote={OUTBREAK_RULE}>
        {rows.reverse()}
      </Section>
    </Card>
  );
}

export function OutbreakTornadoes({
  event,
  catalogue,
}: {
  event: OutbreakEvent;
  catalogue: Catalogue;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const tornadoes = sortEvents(catalogue.listTornadoes(event), 'deadliest');
  if (tornadoes.length === 0) return null;
  const shownTornadoes = isExpanded ? tornadoes : tornadoes.slice(0, FOLDED_ROW_COUNT);
  return (
    <DossierSection
      title={`Rated ${event.rating.slice(0, -1)}3 or higher`}
      footnote="These are the tornadoes drawn on the map."
    >
      <View>
        {shownTornadoes.map((tornado, index) => (
          <EventRow key={tornado.id} event={tornado} catalogue={catalogue} hasDivider={index > 0} />
        ))}
      </View>
      {shownTornadoes.length < tornadoes.length && (
        <Button
          isCompact
          variant="secondary"
          label={`Show all ${tornadoes.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DossierSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { minWidth: 28 },
  count: { textAlign: 'right' },
  lane: { flex: 1 },
  bar: { height: 10, borderRadius: RADIUS.pill },
});
