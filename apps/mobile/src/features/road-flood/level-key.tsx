import { FLOOD_LEVELS, FLOOD_RANGE_M, type FloodLevel } from '@tornado/model/road-flood';
import { View } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useViewerFormat } from '../viewer/viewer-context';
import { LevelSwatch, LowSpotSwatch } from './flood-swatch';
import { LEVEL_NAMES } from './flood-text';

const LEVEL_MEANINGS: Record<FloodLevel, string> = {
  elevated: 'Rain is nearing the amount that floods small streams',
  high: 'Rain has passed that amount, or a flash flood warning is in force',
  veryHigh: 'Rain is far past it, a warning expects serious damage, or flooding was reported',
};

export function LevelKey({ rainSiteId }: { rainSiteId: string }) {
  const range = useViewerFormat().formatDistance(FLOOD_RANGE_M);
  return (
    <Section
      title="Key"
      footnote={`A thin blue line bounds each risk area within ${range} of ${rainSiteId}. The estimate knows nothing of road closures, drains, river levels or storm surge.`}
    >
      <View>
        {FLOOD_LEVELS.map((level) => (
          <ListRow
            key={level}
            title={LEVEL_NAMES[level]}
            subtitle={LEVEL_MEANINGS[level]}
            leading={<LevelSwatch level={level} />}
          />
        ))}
        <ListRow
          title="Low spot"
          subtitle="A ford, underpass or stream crossing without a bridge: one level higher"
          leading={<LowSpotSwatch />}
        />
      </View>
    </Section>
  );
}
