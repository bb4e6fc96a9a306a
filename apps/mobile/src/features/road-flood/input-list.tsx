import { StyleSheet, View } from 'react-native';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useViewerFormat } from '../viewer/viewer-context';
import { EXPIRY_CHECK_INTERVAL_MS } from '../warnings/use-map-time';
import { describeInput, FLOOD_INPUTS, isInputImpaired } from './flood-text';
import type { TimedEstimate } from './use-road-flood';

/** The age or the failure of each input. */
export function InputList({ estimate }: { estimate: TimedEstimate }) {
  const { inputs, timeMs } = estimate;
  const format = useViewerFormat();
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  return (
    <Section title="Age of the data">
      {FLOOD_INPUTS.map(({ name, label }) => (
        <View key={name} accessible testID={`flood-input-${name}`} style={styles.row}>
          <Text variant="detail">{label}</Text>
          <Text
            variant="detail"
            isTabular
            color={isInputImpaired(inputs[name]) ? 'caution' : 'muted'}
          >
            {describeInput({ timeMs, ...inputs[name] }, nowMs, format)}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
