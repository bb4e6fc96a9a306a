import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { FEED_RETRY_INTERVAL_MS } from '@tornado/model/feed';
import {
  PUSH_SUBSCRIPTION_PATH,
  type PushSubscription,
  type SavedPlace,
} from '@tornado/model/places';
import type { WarningEvent } from '@tornado/model/warning';

import type { NotificationPermission } from '../../services/notification-service';
import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices, type Services } from '../../services/services';
import { useStoredValue } from '../../services/use-stored-value';
import { NOTIFIED_EVENTS, SAVED_PLACES } from './place-preferences';

const QUERY_NAME = 'push-subscription';

interface SystemNotificationSettings {
  permission: NotificationPermission;
  blockedEvents: WarningEvent[];
}

/** Places are on the server only while they can lead to a notification. */
async function synchronizeSubscription(
  { api, install, notifications }: Services,
  { places, events }: { places: SavedPlace[]; events: WarningEvent[] },
  signal: AbortSignal,
): Promise<SystemNotificationSettings> {
  const permission = (await notifications?.getPermission()) ?? 'denied';
  const options = { headers: await install.getHeaders(), isAnonymous: true, signal };

  if (notifications && permission === 'granted' && places.length > 0) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const body: PushSubscription = {
      pushToken: await notifications.getPushToken(),
      timeZone,
      events,
      places,
    };
    await api.requestBytes(PUSH_SUBSCRIPTION_PATH, { ...options, method: 'PUT', body });
  } else {
    await api.requestBytes(PUSH_SUBSCRIPTION_PATH, { ...options, method: 'DELETE' });
  }
  // Blocked events stay subscribed, so unblocking a channel takes effect without opening the app.
  return { permission, blockedEvents: (await notifications?.getBlockedEvents()) ?? [] };
}

/**
 * Keeps the server's copy of the saved places current. It is a query so that it also runs on each
 * return to the app, when the permission, token or time zone may have changed.
 */
export function usePushSubscription() {
  const services = useServices();
  const [places] = useStoredValue(SAVED_PLACES);
  const [events] = useStoredValue(NOTIFIED_EVENTS);
  return useQuery({
    queryKey: [QUERY_NAME, places, events],
    queryFn: ({ signal }) =>
      synchronizeSubscription(services, { places: places ?? [], events }, signal),
    enabled: places !== null,
    // An earlier success with the same places says nothing about what the server holds now.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      getPollIntervalMs(state.status === 'error' && FEED_RETRY_INTERVAL_MS, state.error),
  });
}

export function usePermissionRequest() {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => notifications?.requestPermission(),
    // A reset also cancels a synchronization that read the permission before the answer.
    onSettled: () => queryClient.resetQueries({ queryKey: [QUERY_NAME] }),
  });
}
