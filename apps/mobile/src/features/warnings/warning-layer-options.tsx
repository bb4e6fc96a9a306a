import { View } from 'react-native';

import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { ToggleRow } from '../../ui/toggle-row';
import type { FeedFreshness } from '../feeds/feed-freshness';
import { WARNING_LAYERS_PREFERENCE } from './layer-preferences';
import type { WarningSource } from './warning-source';

const LAYERS = [
  {
    key: 'warnings',
    title: 'Warnings',
    subtitle: 'Tornado, severe thunderstorm and flash flood',
  },
  {
    key: 'watches',
    title: 'Watches',
    subtitle: 'Tornado and severe thunderstorm, as dashed outlines',
  },
  {
    key: 'reports',
    title: 'Storm reports',
    subtitle: 'The last 3 hours, gray after the first',
  },
] as const;

const PROBLEM_SUBTITLES: Partial<Record<FeedFreshness, string>> = {
  stale: 'Stale: newer ones may be missing',
  unavailable: 'Can’t be loaded right now',
};

export function WarningLayerOptions({ source }: { source: WarningSource }) {
  const [layers, setLayers] = useBestEffortStoredValue(WARNING_LAYERS_PREFERENCE);
  return (
    <View>
      {LAYERS.map(({ key, title, subtitle }) => (
        <ToggleRow
          key={key}
          title={title}
          subtitle={PROBLEM_SUBTITLES[(source[key] ?? source.warnings).freshness] ?? subtitle}
          isOn={layers[key]}
          onChange={(isOn) => setLayers({ ...layers, [key]: isOn })}
        />
      ))}
    </View>
  );
}
