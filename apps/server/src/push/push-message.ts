import type { WarningLink } from '@tornado/model/places';
import { MS_PER_SECOND } from '@tornado/model/units';
import { isWatch, type Warning } from '@tornado/model/warning';
import { getWarningTitle, WARNING_ADVICE } from '@tornado/model/warning-names';
import { getPolygonCenter } from '@tornado/science/polygons';
import { LRUCache } from 'lru-cache';

import type { Recipient } from './delivery-store.ts';
import type { PushMessage } from './expo-push-client.ts';

const MAX_NAMED_PLACE_COUNT = 3;

const listFormat = new Intl.ListFormat('en-US');
const timeFormatsByZone = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
    }),
});

export function createPushMessage(
  warning: Warning,
  recipient: Recipient,
  nowMs: number,
): PushMessage {
  const { action, detail } = WARNING_ADVICE[warning.event];
  const expiryTime = timeFormatsByZone.memo(recipient.timeZone).format(warning.expiryTimeMs);
  const link: WarningLink = { warningId: warning.id, ...getPolygonCenter(warning.polygons) };
  return {
    to: recipient.pushToken,
    title: getWarningTitle(warning),
    body: `${formatPlaceNames(recipient.placeNames)} until ${expiryTime}. ${action} ${detail}`,
    data: link,
    sound: 'default',
    priority: 'high',
    interruptionLevel: isWatch(warning) ? 'active' : 'time-sensitive',
    channelId: warning.event,
    // A phone that comes back online after the expiry gets nothing.
    ttl: Math.max(0, Math.floor((warning.expiryTimeMs - nowMs) / MS_PER_SECOND)),
    // An upgrade replaces the earlier notification.
    collapseId: warning.id,
    tag: warning.id,
  };
}

function formatPlaceNames(placeNames: string[]): string {
  const otherCount = placeNames.length - MAX_NAMED_PLACE_COUNT;
  const names = placeNames.slice(0, MAX_NAMED_PLACE_COUNT);
  return listFormat.format(otherCount > 0 ? [...names, `${otherCount} more`] : names);
}
