import type { WarningEvent } from '@tornado/model/warning';
import type { LucideIcon } from 'lucide-react-native';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Tornado from 'lucide-react-native/icons/tornado';
import { View } from 'react-native';

import { SIZE } from '../../ui/tokens';

const ICONS: Record<WarningEvent, LucideIcon> = {
  tornadoWarning: Tornado,
  severeThunderstormWarning: CloudLightning,
  flashFloodWarning: Droplets,
  tornadoWatch: Eye,
  severeThunderstormWatch: Eye,
};

interface WarningIconProps {
  event: WarningEvent;
  color: string;
  size?: number;
}

export function WarningIcon({ event, color, size = SIZE.icon }: WarningIconProps) {
  const Glyph = ICONS[event];
  return (
    <View aria-hidden>
      <Glyph color={color} size={size} />
    </View>
  );
}
