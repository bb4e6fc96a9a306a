import { z } from 'zod';

import type { StoredValue } from '../../services/key-value-store';

const themeSchema = z.enum(['system', 'light', 'dark']);
const unitSystemSchema = z.enum(['imperial', 'metric']);
const timeZoneModeSchema = z.enum(['device', 'radar', 'utc']);

export type UnitSystem = z.infer<typeof unitSystemSchema>;
type TimeZoneMode = z.infer<typeof timeZoneModeSchema>;

export const THEME_PREFERENCE: StoredValue<z.infer<typeof themeSchema>> = {
  key: 'theme',
  schema: themeSchema,
  defaultValue: 'system',
};

export const UNITS_PREFERENCE: StoredValue<UnitSystem> = {
  key: 'units',
  schema: unitSystemSchema,
  defaultValue: 'imperial',
};

export const TIME_ZONE_PREFERENCE: StoredValue<TimeZoneMode> = {
  key: 'time-zone',
  schema: timeZoneModeSchema,
  defaultValue: 'device',
};
