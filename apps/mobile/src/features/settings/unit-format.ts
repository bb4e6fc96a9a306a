import { METERS_PER_FOOT, METERS_PER_MILE, MPS_PER_KNOT } from '@tornado/model/units';

import type { UnitSystem } from './preferences';

const MISSING_VALUE = '—';
const MINUS_SIGN = '−';

interface Unit {
  symbol: string;
  /** The size of this unit in the quantity's base unit: m, m/s or °C. */
  size: number;
  /** This unit's value where the base unit reads zero. */
  offset?: number;
  maxFractionDigits?: number;
}

const UNITS = {
  distance: {
    imperial: { symbol: 'mi', size: METERS_PER_MILE, maxFractionDigits: 1 },
    metric: { symbol: 'km', size: 1000, maxFractionDigits: 1 },
  },
  height: {
    imperial: { symbol: 'ft', size: METERS_PER_FOOT },
    metric: { symbol: 'm', size: 1 },
  },
  /** The width of a damage path. */
  width: {
    imperial: { symbol: 'yd', size: 3 * METERS_PER_FOOT },
    metric: { symbol: 'm', size: 1 },
  },
  /** Hail size and rainfall depth. */
  precipitation: {
    imperial: { symbol: 'in', size: METERS_PER_FOOT / 12, maxFractionDigits: 2 },
    metric: { symbol: 'mm', size: 0.001 },
  },
  /** Radar velocity, shear and storm motion, in the units that meteorologists use. */
  velocity: {
    imperial: { symbol: 'kt', size: MPS_PER_KNOT },
    metric: { symbol: 'm/s', size: 1 },
  },
  /** Wind at the ground, in the units of public warnings. */
  speed: {
    imperial: { symbol: 'mph', size: METERS_PER_MILE / 3600 },
    metric: { symbol: 'km/h', size: 1000 / 3600 },
  },
  temperature: {
    imperial: { symbol: '°F', size: 5 / 9, offset: 32 },
    metric: { symbol: '°C', size: 1 },
  },
} satisfies Record<string, Record<UnitSystem, Unit>>;

type Quantity = keyof typeof UNITS;

// Constructing an Intl formatter is slow on Hermes, so each one is reused.
const numberFormats = new Map<number, Intl.NumberFormat>();

/** Groups thousands and uses a true minus sign. A non-finite value is shown as a dash. */
function formatNumber(value: number, maximumFractionDigits = 0): string {
  if (!Number.isFinite(value)) return MISSING_VALUE;
  const numberFormat =
    numberFormats.get(maximumFractionDigits) ??
    new Intl.NumberFormat('en-US', { maximumFractionDigits });
  numberFormats.set(maximumFractionDigits, numberFormat);
  const magnitude = numberFormat.format(Math.abs(value));
  return value < 0 && magnitude !== '0' ? MINUS_SIGN + magnitude : magnitude;
}

/** Every `baseValue` is in metres, metres per second or degrees Celsius. */
export function createUnitFormat(unitSystem: UnitSystem) {
  const getUnit = (quantity: Quantity): Unit => UNITS[quantity][unitSystem];

  /** Converts to the user's unit without rounding, for axes and legends. */
  const convertQuantity = (quantity: Quantity, baseValue: number) => {
    const { size, offset = 0 } = getUnit(quantity);
    return baseValue / size + offset;
  };

  /** Returns the number and the unit separately, for readouts that style them differently. */
  const formatQuantityParts = (quantity: Quantity, baseValue: number) => {
    const { symbol, maxFractionDigits } = getUnit(quantity);
    const value = convertQuantity(quantity, baseValue);
    return {
      value: formatNumber(value, Math.abs(value) < 100 ? maxFractionDigits : 0),
      unit: symbol,
    };
  };

  const formatQuantity = (quantity: Quantity, baseValue: number) => {
    const { value, unit } = formatQuantityParts(quantity, baseValue);
    if (value === MISSING_VALUE) return value;
    return quantity === 'temperature' ? value + unit : `${value} ${unit}`;
  };

  return {
    unitSystem,
    getUnit,
    convertQuantity,
    formatNumber,
    formatQuantity,
    formatQuantityParts,
    formatDistance: (distanceM: number) => formatQuantity('distance', distanceM),
    formatHeight: (heightM: number) => formatQuantity('height', heightM),
    /** A beam is hundreds of metres thick, so its height is rounded to 100 ft or 100 m. */
    formatBeamHeight: (heightM: number) => {
      const stepM = 100 * getUnit('height').size;
      return formatQuantity('height', Math.round(heightM / stepM) * stepM);
    },
    formatVelocity: (velocityMps: number) => formatQuantity('velocity', velocityMps),
    formatSpeed: (speedMps: number) => formatQuantity('speed', speedMps),
    formatTemperature: (temperatureC: number) => formatQuantity('temperature', temperatureC),
  };
}
