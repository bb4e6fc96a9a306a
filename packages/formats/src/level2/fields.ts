const MS_PER_DAY = 86_400_000;

/** Archive II counts days from 1 = 1970-01-01. */
export function decodeTimeMs(dayNumber: number, msOfDay: number): number {
  return (dayNumber - 1) * MS_PER_DAY + msOfDay;
}

export function decodeAzimuthDeg(angleCode: number): number {
  return (angleCode * 360) / 0x1_0000;
}

/** A coded angle above 180° is below the horizon. */
export function decodeElevationDeg(angleCode: number): number {
  const angleDeg = decodeAzimuthDeg(angleCode);
  return angleDeg > 180 ? angleDeg - 360 : angleDeg;
}

/** Null when the four bytes at `offset` are blank or not a site identifier. */
export function readSiteId(bytes: Buffer, offset: number): string | null {
  const siteId = bytes.toString('latin1', offset, offset + 4);
  return /^[A-Z0-9]{4}$/.test(siteId) ? siteId : null;
}
