import type { Polygons } from '@tornado/model/polygons';
import { isWatch, type Warning } from '@tornado/model/warning';

import type { AlertMessage } from './nws-alerts.ts';
import { compareMessages, listZonePeriods } from './zone-periods.ts';

export const WATCH_ISSUER_NAME = 'Storm Prediction Center';

export interface ZoneArea {
  polygons: Polygons;
  areaName: string;
}

interface LifecycleInputs {
  getZoneArea: (zoneCodes: string[]) => ZoneArea;
  /** A watch that is absent has an unknown PDS status. */
  isPdsByWatchId: Partial<Record<string, boolean>>;
}

/** Turns messages, in any order, into every version of every warning that they describe. */
export function buildWarningVersions(
  messages: readonly AlertMessage[],
  inputs: LifecycleInputs,
): Warning[] {
  const messagesByWarning = Map.groupBy(
    messages.toSorted(compareMessages),
    ({ warningId }) => warningId,
  );
  return [...messagesByWarning.values()].flatMap((eventMessages) =>
    buildEventVersions(eventMessages, inputs),
  );
}

function buildEventVersions(
  messages: AlertMessage[],
  { getZoneArea, isPdsByWatchId }: LifecycleInputs,
): Warning[] {
  const issueTimeMs = Math.min(...messages.map((message) => message.issueTimeMs));
  let lastPolygons: Polygons | null = null;

  return listZonePeriods(messages).map(({ startTimeMs, endTimeMs, messagesByZone }) => {
    const zoneCodes = [...messagesByZone.keys()];
    const currentMessages = [...new Set(messagesByZone.values())].sort(compareMessages).reverse();
    const newest = currentMessages[0]!;
    const { warningId, event, level, isPds, areaName, issuerName, hailDiameterM, windGustMps } =
      newest;
    lastPolygons = newest.polygons ?? lastPolygons;

    const version: Warning = {
      id: warningId,
      event,
      level,
      isPds,
      startTimeMs,
      endTimeMs,
      issueTimeMs,
      expiryTimeMs: Math.max(...currentMessages.map((message) => message.expiryTimeMs)),
      polygons: lastPolygons ?? getZoneArea(zoneCodes).polygons,
      areaName,
      issuerName,
      hailDiameterM,
      windGustMps,
      textIds: currentMessages.map((message) => message.messageId),
    };
    if (!isWatch(version)) return version;

    const isPdsWatch = isPdsByWatchId[warningId] ?? null;
    return {
      ...version,
      ...getZoneArea(zoneCodes),
      issuerName: WATCH_ISSUER_NAME,
      isPds: isPdsWatch,
      level: isPdsWatch ? 'pds' : 'base',
    };
  });
}
