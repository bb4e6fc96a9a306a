import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { useScreenFit } from '../../ui/use-screen-fit';
import type { CameraController } from '../map/camera-controller';
import { LockBadge } from '../paywall/lock-badge';
import { useOpenSounding } from '../sounding/use-open-sounding';

/** Explains the long press. A tap opens the map's centre, for those who cannot hold a point. */
export function SoundingHint({ camera }: { camera: CameraController }) {
  const openSounding = useOpenSounding();
  const { isNarrow } = useScreenFit();
  if (!openSounding) return <Banner icon={WifiOff} message="Soundings need a connection" />;
  return (
    <Chip
      variant="floating"
      icon={isNarrow ? undefined : MapPinPlus}
      label={isNarrow ? 'Hold for a sounding' : 'Hold the map for a sounding'}
      accessibilityHint="Opens a sounding at the center of the map"
      trailing={<LockBadge feature="soundings" />}
      onPress={() => openSounding(camera.get())}
    />
  );
}
