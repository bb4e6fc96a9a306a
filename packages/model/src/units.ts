export const MPS_PER_KNOT = 1852 / 3600;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;
export const METERS_PER_YARD = 0.9144;
export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_INCH = 0.0254;
export const MPS_PER_MPH = METERS_PER_MILE / 3600;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export const BYTES_PER_MB = 1_000_000;
