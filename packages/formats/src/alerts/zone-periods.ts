import { getLevelRank, isWatch } from '@tornado/model/warning';

import type { AlertMessage } from './nws-alerts.ts';

/** Stands for the zones of a message that lists none. */
const UNKNOWN_ZONE_CODE = '';

/** A span of time in which the zones of one event, and the message that governs each, are constant. */
export interface ZonePeriod {
  startTimeMs: number;
  endTimeMs: number;
  messagesByZone: Map<string, AlertMessage>;
}

/**
 * Follows the messages of one event zone by zone, because a cancellation or an extension applies
 * only to the zones that it lists. EXP only announces the stated expiry, so it changes nothing.
 */
export function listZonePeriods(eventMessages: readonly AlertMessage[]): ZonePeriod[] {
  const messages = eventMessages.filter(({ action }) => action !== 'EXP').sort(compareMessages);
  const changeTimesMs = [
    ...new Set(messages.flatMap(({ sentTimeMs, expiryTimeMs }) => [sentTimeMs, expiryTimeMs])),
  ].sort((first, second) => first - second);

  const periods: ZonePeriod[] = [];
  let openPeriod: ZonePeriod | undefined;
  for (const timeMs of changeTimesMs) {
    const hasEnded = !openPeriod && periods.length > 0;
    // A correction of the final cancellation must not revive the event.
    const batch = messages.filter(
      ({ sentTimeMs, action }) => sentTimeMs === timeMs && !(hasEnded && action === 'COR'),
    );
    const messagesByZone = applyBatch(openPeriod?.messagesByZone, batch, timeMs);
    if (batch.length === 0 && messagesByZone.size === openPeriod?.messagesByZone.size) continue;

    if (openPeriod) openPeriod.endTimeMs = timeMs;
    openPeriod =
      messagesByZone.size > 0
        ? { startTimeMs: timeMs, endTimeMs: Infinity, messagesByZone }
        : undefined;
    if (openPeriod) periods.push(openPeriod);
  }
  return periods;
}

/** Oldest first. Times are whole minutes, so within one the higher level, or a follow-up, is last. */
export function compareMessages(first: AlertMessage, second: AlertMessage): number {
  return (
    first.sentTimeMs - second.sentTimeMs ||
    getLevelRank(first) - getLevelRank(second) ||
    Number(second.action === 'NEW') - Number(first.action === 'NEW') ||
    first.messageId.localeCompare(second.messageId)
  );
}

/** False for a cancellation, a replacement by another event, and a notice of expiry. */
export function isInForce({ action }: AlertMessage): boolean {
  return action !== 'CAN' && action !== 'UPG' && action !== 'EXP';
}

function applyBatch(
  previous: ZonePeriod['messagesByZone'] | undefined,
  batch: AlertMessage[],
  timeMs: number,
): ZonePeriod['messagesByZone'] {
  const updates = batch.filter(isInForce);
  // An update of a warning lists all its zones. One of a watch lists only that office's.
  const listsAllZones = updates.some((message) => !isWatch(message));
  const messagesByZone = new Map(listsAllZones ? undefined : previous);

  for (const { zoneCodes } of batch.filter((message) => !isInForce(message))) {
    for (const zoneCode of zoneCodes) messagesByZone.delete(zoneCode);
  }
  for (const message of updates) {
    const zoneCodes = message.zoneCodes.length > 0 ? message.zoneCodes : [UNKNOWN_ZONE_CODE];
    for (const zoneCode of zoneCodes) messagesByZone.set(zoneCode, message);
  }
  return new Map([...messagesByZone].filter(([, message]) => timeMs < message.expiryTimeMs));
}
