import type { StormReport } from '@tornado/model/storm-report';
import type { LucideIcon } from 'lucide-react-native';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import Tornado from 'lucide-react-native/icons/tornado';
import Wind from 'lucide-react-native/icons/wind';

import type { ColorName } from '../../ui/tokens';

interface ReportStyle {
  color: ColorName;
  icon: LucideIcon;
  /** The same Lucide icon as one SVG path in a 24-point square, for the map. */
  iconPath: string;
}

export const REPORT_STYLES: Record<StormReport['type'], ReportStyle> = {
  tornado: { color: 'danger', icon: Tornado, iconPath: 'M21 4H3M18 8H6M19 12H9M16 16h-6M11 20H9' },
  hail: {
    color: 'text',
    icon: CloudHail,
    iconPath:
      'M4 14.899A7 7 0 1 1 15.71 8h1.79a4.5 4.5 0 0 1 2.5 8.242M16 14v2M8 14v2M16 20h.01M8 20h.01M12 16v2M12 22h.01',
  },
  wind: {
    color: 'caution',
    icon: Wind,
    iconPath: 'M12.8 19.6A2 2 0 1 0 14 16H2M17.5 8a2.5 2.5 0 1 1 2 4H2M9.8 4.4A2 2 0 1 1 11 8H2',
  },
};
