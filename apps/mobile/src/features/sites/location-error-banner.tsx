import LocateOff from 'lucide-react-native/icons/locate-off';
import { Linking, Platform } from 'react-native';

import { useLocation } from '../../services/use-location';
import { Banner } from '../../ui/banner';

/** Says why a request for the device's position failed, and what to do about it. */
export function LocationErrorBanner() {
  const { permission } = useLocation();
  if (permission === 'granted') {
    const message = 'Your device has no position. Check that location services are on.';
    return <Banner icon={LocateOff} message={message} />;
  }
  if (Platform.OS === 'web') {
    return <Banner icon={LocateOff} message="Allow location for this site in your browser." />;
  }
  return (
    <Banner
      icon={LocateOff}
      message="Location is off for this app."
      action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
    />
  );
}
