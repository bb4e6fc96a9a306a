import type { Outlook } from '@tornado/model/outlook';
import { MS_PER_HOUR } from '@tornado/model/units';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { useFormat } from '../settings/use-format';
import { EXPIRY_CHECK_INTERVAL_MS } from '../warnings/use-map-time';

/** An update is issued less than this long before its nominal start, and applies at once. */
const MAX_UPDATE_LEAD_MS = 2 * MS_PER_HOUR;

/**
 * The formatted start time of a day 1 outlook whose period has not begun. The 06Z issue replaces
 * the overnight outlook but starts at 12Z, so it says nothing about the storms before then.
 */
export function usePendingStart(outlook: Outlook | undefined): string | undefined {
  const { formatTime } = useFormat();
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  if (outlook?.day !== 1) return undefined;
  const { issueTimeMs, startTimeMs } = outlook;
  const isPending = nowMs < startTimeMs && startTimeMs - issueTimeMs > MAX_UPDATE_LEAD_MS;
  return isPending ? formatTime(startTimeMs) : undefined;
}
