import type { Tier } from '@tornado/model/tiers';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../services/services';
import type { SessionState } from '../../services/session';

export function useSessionState(): SessionState {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, session.getState);
}

export function useTier(): Tier {
  return useSessionState().tier;
}
