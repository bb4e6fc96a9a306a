import { WARNING_EVENT_NAMES } from '@tornado/model/warning-names';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Linking } from 'react-native';

import { useStoredValue } from '../../services/use-stored-value';
import { Banner } from '../../ui/banner';
import { NOTIFIED_EVENTS } from './place-preferences';
import type { usePushSubscription } from './use-push-subscription';

const OPEN_SETTINGS_ACTION = { label: 'Open Settings', onPress: () => void Linking.openSettings() };

interface NotificationStatusProps {
  subscription: ReturnType<typeof usePushSubscription>;
  /** Absent once the prompt has been tried. */
  onRequestPermission: (() => void) | undefined;
}

/** Says that notifications are on only once the server has the current places. */
export function NotificationStatus({ subscription, onRequestPermission }: NotificationStatusProps) {
  const [events] = useStoredValue(NOTIFIED_EVENTS);
  const { data: systemSettings, isError, refetch } = subscription;

  if (isError) {
    return (
      <Banner
        tone="error"
        message="Can’t confirm these places with the server, so you may not be notified."
        action={{ label: 'Retry', onPress: () => void refetch() }}
      />
    );
  }
  if (!systemSettings) return <Banner message="Setting up notifications…" />;
  const { permission, blockedEvents } = systemSettings;
  if (permission !== 'granted') {
    const action =
      permission === 'undetermined' && onRequestPermission
        ? { label: 'Turn on', onPress: onRequestPermission }
        : OPEN_SETTINGS_ACTION;
    return (
      <Banner
        tone="caution"
        icon={BellOff}
        message="Notifications are off for this app."
        action={action}
      />
    );
  }
  if (events.length === 0) {
    return (
      <Banner tone="caution" icon={BellOff} message="Every kind of notification is turned off." />
    );
  }
  const blockedEventNames = events
    .filter((event) => blockedEvents.includes(event))
    .map((event) => WARNING_EVENT_NAMES[event]);
  if (blockedEventNames.length > 0) {
    return (
      <Banner
        tone="caution"
        icon={BellOff}
        message={`Turned off in your phone’s settings: ${blockedEventNames.join(', ')}.`}
        action={OPEN_SETTINGS_ACTION}
      />
    );
  }
  return <Banner icon={BellRing} message="Notifications are on for these places." />;
}
