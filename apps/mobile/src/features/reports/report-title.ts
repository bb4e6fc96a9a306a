import type { StormReport } from '@tornado/model/storm-report';

import type { Format } from '../settings/use-format';

/** "Tornado", "2.5 in hail", "70 mph gust" or "Wind damage". */
export function getReportTitle({ type, magnitude }: StormReport, format: Format): string {
  switch (type) {
    case 'tornado':
      return 'Tornado';
    case 'hail':
      return magnitude ? `${format.formatQuantity('precipitation', magnitude)} hail` : 'Hail';
    case 'wind':
      return magnitude ? `${format.formatSpeed(magnitude)} gust` : 'Wind damage';
  }
}
