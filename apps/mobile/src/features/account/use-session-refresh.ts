import { useQuery } from '@tanstack/react-query';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';

import { getPollIntervalMs } from '../../services/retry-policy';
import { useServices } from '../../services/services';
import { useTier } from './use-session';

/** Shorter than an access token's lifetime, so that a paid request rarely waits for a refresh. */
const PAID_REFRESH_INTERVAL_MS = 10 * MS_PER_MINUTE;

/** Confirms the tier at launch, on returning to the app, on reconnection and periodically. */
export function useSessionRefresh(): void {
  const { session } = useServices();
  const intervalMs = useTier() === 'free' ? MS_PER_HOUR : PAID_REFRESH_INTERVAL_MS;
  useQuery({
    queryKey: ['session-refresh'],
    queryFn: () => session.refreshSession().then(() => true),
    staleTime: MS_PER_MINUTE,
    refetchInterval: ({ state }) =>
      getPollIntervalMs(state.status === 'error' ? MS_PER_MINUTE : intervalMs, state.error),
    notifyOnChangeProps: [],
  });
}
