import { useMemo } from 'react';

import { useStoredValue } from '../../services/use-stored-value';
import { TIME_ZONE_PREFERENCE, UNITS_PREFERENCE } from './preferences';
import { createTimeFormat } from './time-format';
import { createUnitFormat } from './unit-format';

export type Format = ReturnType<typeof createUnitFormat> & ReturnType<typeof createTimeFormat>;

/**
 * Formats figures and times in the user's units and time zone. `localTimeZone` is the IANA zone of
 * the radar or event on screen; without it, the "Radar" preference uses the device's zone.
 * A past event is remembered by its local time, so `isHistoric` never uses the device's zone.
 */
export function useFormat(localTimeZone?: string, { isHistoric = false } = {}): Format {
  const [unitSystem] = useStoredValue(UNITS_PREFERENCE);
  const [timeZoneMode] = useStoredValue(TIME_ZONE_PREFERENCE);
  const deviceModeZone = isHistoric ? localTimeZone : undefined;
  const timeZone = { device: deviceModeZone, radar: localTimeZone, utc: 'UTC' }[timeZoneMode];
  return useMemo(
    () => ({ ...createUnitFormat(unitSystem), ...createTimeFormat(timeZone) }),
    [timeZone, unitSystem],
  );
}
