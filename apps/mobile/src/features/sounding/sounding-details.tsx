import type { Sounding } from '@tornado/model/sounding';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { HodographCard } from './hodograph-card';
import { IngredientsCard } from './ingredients-card';
import { LevelsButton } from './levels-button';
import { ReadoutCard } from './readout-card';
import { SkewTCard } from './skew-t-card';

export function SoundingDetails({
  sounding,
  sourceText,
}: {
  sounding: Sounding;
  sourceText: string;
}) {
  // A balloon may be far from the place and time asked for, so that is said before its figures.
  const isBalloon = sounding.source.kind === 'balloon';
  return (
    <View style={styles.column}>
      {isBalloon && (
        <Banner tone={sounding.isTruncated ? 'caution' : 'info'} message={sourceText} />
      )}
      <ReadoutCard indices={sounding} />
      <SkewTCard key={sounding.id} levels={sounding.levels} />
      <View style={styles.row}>
        <HodographCard sounding={sounding} />
        <IngredientsCard indices={sounding} />
      </View>
      <LevelsButton levels={sounding.levels} />
      <Text variant="detail" color="muted">
        Tap the skew-T for values, or hold and slide. Drag the hodograph sideways to turn it; its
        inflow spins faster with more low-level turning (SRH 0–1 km).
      </Text>
      {!isBalloon && (
        <Text variant="detail" color="muted">
          {sourceText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
