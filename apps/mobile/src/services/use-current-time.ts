import { MS_PER_SECOND } from '@tornado/model/units';
import { useEffect, useState } from 'react';

import { CLOCK_OFFSET_MS } from './clock';
import { useServices } from './services';
import { useIsForeground } from './use-device-status';
import { useStoredValue } from './use-stored-value';

/** The server's time in milliseconds, updated every `intervalMs` while the app is visible. */
export function useCurrentTimeMs(intervalMs = MS_PER_SECOND): number {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [clockOffsetMs] = useStoredValue(CLOCK_OFFSET_MS);
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(() => {
    if (!isForeground) return;
    const updateTime = () => setTimeMs(clock.getTimeMs());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [clock, clockOffsetMs, intervalMs, isForeground]);

  return timeMs;
}
