import { useQuery } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { useServices } from './services';

/** Corrects the clock at launch, on returning to the app, on reconnection and periodically. */
export function useClockSynchronization(): void {
  const { clock } = useServices();
  useQuery({
    queryKey: ['clock-offset'],
    queryFn: () => clock.synchronizeTime(),
    refetchInterval: ({ state }) => (state.status === 'error' ? 1 : 10) * MS_PER_MINUTE,
    notifyOnChangeProps: [],
  });
}
