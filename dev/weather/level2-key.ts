/** `YYYY/MM/DD/SITE/SITEYYYYMMDD_HHMMSS` followed by `suffix`. */
export function formatLevel2Key(siteId: string, startTimeMs: number, suffix: string): string {
  const timestamp = new Date(startTimeMs).toISOString();
  const date = timestamp.slice(0, 10);
  const time = timestamp.slice(11, 19).replaceAll(':', '');
  const fileName = `${siteId}${date.replaceAll('-', '')}_${time}${suffix}`;
  return `${date.replaceAll('-', '/')}/${siteId}/${fileName}`;
}

/** Returns null unless `prefix` names one UTC day and one site. */
export function parseLevel2Prefix(prefix: string): { siteId: string; dayStartMs: number } | null {
  const [year, month, day, siteId] = prefix.split('/');
  const dayStartMs = Date.parse(`${year}-${month}-${day}T00:00Z`);
  return siteId && !Number.isNaN(dayStartMs) ? { siteId, dayStartMs } : null;
}
