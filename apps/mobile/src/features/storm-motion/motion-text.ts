import type { StormMotion } from '@tornado/model/storm-motion';
import { formatHeading } from '@tornado/science/compass';

import type { Format } from '../settings/use-format';
import type { StormMotionState } from './use-storm-motion';

export const MOTION_SOURCE_LABELS: Record<StormMotionState['source'], string> = {
  official: 'Storm motion from official tracks',
  tracked: 'Storm motion tracked between scans',
  windProfile: 'Storm motion estimated from winds',
  user: 'Storm motion set by you',
  loading: 'Finding the storm motion…',
  unknown: 'No storm motion could be measured',
  failed: 'Couldn’t get the storm motion',
};

/** "23 kt toward 060° (ENE)". */
export function formatMotion({ speedMps, headingDeg }: StormMotion, format: Format): string {
  return `${format.formatVelocity(speedMps)} ${formatHeading(headingDeg)}`;
}
