import type { DerechoEvent, GustReport } from '@tornado/model/historic-event';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { findNearestTown } from '@tornado/science/nearest-town';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { formatPosition } from '../sounding/source-text';
import type { EventFormat } from './event-format';

/** The threshold of a severe gust, below which reports are not counted. */
const MIN_GUST_KT = 50;

/** Hidden for a derecho without gust reports. */
export const GustCard = memo(function GustCard({
  event,
  format,
}: {
  event: DerechoEvent;
  format: EventFormat;
}) {
  if (event.strongestGusts.length === 0) return null;
  return (
    <Card>
      <Section
        title="Strongest gusts"
        footnote={`Reports of ${format.formatSpeed(MIN_GUST_KT * MPS_PER_KNOT)} or more in the swath: ${format.formatNumber(event.gustReportCount)}. A gust not marked “Measured” may be an estimate from damage.`}
      >
        <View>
          {event.strongestGusts.map((gust, index) => (
            <ListRow
              key={index}
              title={formatGustPlace(gust)}
              subtitle={`${format.formatTime(gust.timeMs)}${gust.isMeasured ? ' · Measured' : ''}`}
              value={format.formatSpeed(gust.gustKt * MPS_PER_KNOT)}
              hasDivider={index > 0}
            />
          ))}
        </View>
      </Section>
    </Card>
  );
});

function formatGustPlace(gust: GustReport): string {
  const town = findNearestTown(gust);
  if (!town) return formatPosition(gust);
  return `${gust.isCountyCenter ? 'A county near' : 'Near'} ${town.name}, ${town.state}`;
}
