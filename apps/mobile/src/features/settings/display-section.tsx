import { StyleSheet } from 'react-native';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { useStoredValue } from '../../services/use-stored-value';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/tokens';
import { ColorsRow } from '../colors/colors-row';
import { PreferenceControl } from './preference-control';
import { THEME_PREFERENCE, TIME_ZONE_PREFERENCE, UNITS_PREFERENCE } from './preferences';
import { useFormat } from './use-format';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;
const UNITS_OPTIONS = [
  { value: 'imperial', label: 'Imperial' },
  { value: 'metric', label: 'Metric' },
] as const;
const TIME_ZONE_OPTIONS = [
  { value: 'device', label: 'Device' },
  { value: 'radar', label: 'Radar' },
  { value: 'utc', label: 'UTC' },
] as const;
const EXAMPLE_QUANTITIES = ['distance', 'height', 'velocity', 'speed', 'temperature'] as const;

function TimeZoneControl() {
  const [timeZoneMode] = useStoredValue(TIME_ZONE_PREFERENCE);
  const currentTime = useFormat().formatTimeWithZone(useCurrentTimeMs());
  return (
    <PreferenceControl
      label="Time zone"
      options={TIME_ZONE_OPTIONS}
      preference={TIME_ZONE_PREFERENCE}
      example={timeZoneMode === 'radar' ? 'Local time at the radar' : currentTime}
    />
  );
}

export function DisplaySection() {
  const { getUnit } = useFormat();
  return (
    <Section title="Display">
      <Card style={styles.card}>
        <PreferenceControl label="Theme" options={THEME_OPTIONS} preference={THEME_PREFERENCE} />
        <PreferenceControl
          label="Units"
          options={UNITS_OPTIONS}
          preference={UNITS_PREFERENCE}
          example={EXAMPLE_QUANTITIES.map((quantity) => getUnit(quantity).symbol).join(' · ')}
        />
        <TimeZoneControl />
      </Card>
      <Card variant="rows">
        <ColorsRow />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
