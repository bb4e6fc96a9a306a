import type { OutbreakEvent } from '@tornado/model/historic-event';
import type { TornadoRecord } from '@tornado/model/historic-records';
import { MS_PER_HOUR } from '@tornado/model/units';

import { formatIdTime, getEventTime, getLocalDate } from './local-time.ts';
import { getPathEnds, roundPosition } from './path-geometry.ts';
import { joinStateNames } from './place-names.ts';
import type { SourcedTornado } from './tornado-list.ts';
import { formatTornadoRating } from './tornadoes.ts';

const MAX_GAP_MS = 6 * MS_PER_HOUR;
const MIN_SEQUENCE_MAGNITUDE = 1;
const SIGNIFICANT_MAGNITUDE = 2;
const MIN_SIGNIFICANT_COUNT = 10;

/**
 * An outbreak is a sequence of (E)F1+ tornadoes, each starting within six hours of the one before,
 * that includes at least ten (E)F2+. Its totals count every tornado in the country during that
 * time. `tornadoes` must be in time order.
 */
export function findOutbreaks(tornadoes: readonly SourcedTornado[]): OutbreakEvent[] {
  const sequences: { startTimeMs: number; endTimeMs: number; significantCount: number }[] = [];
  for (const { startTimeMs, magnitude } of tornadoes) {
    if (magnitude === null || magnitude < MIN_SEQUENCE_MAGNITUDE) continue;
    let sequence = sequences.at(-1);
    if (!sequence || startTimeMs - sequence.endTimeMs > MAX_GAP_MS) {
      sequence = { startTimeMs, endTimeMs: startTimeMs, significantCount: 0 };
      sequences.push(sequence);
    }
    sequence.endTimeMs = startTimeMs;
    if (magnitude >= SIGNIFICANT_MAGNITUDE) sequence.significantCount++;
  }

  return sequences
    .filter(({ significantCount }) => significantCount >= MIN_SIGNIFICANT_COUNT)
    .map(({ startTimeMs, endTimeMs }) =>
      createOutbreakEvent(
        tornadoes.filter(
          (tornado) => tornado.startTimeMs >= startTimeMs && tornado.startTimeMs <= endTimeMs,
        ),
        startTimeMs,
        endTimeMs,
      ),
    );
}

function createOutbreakEvent(
  members: SourcedTornado[],
  startTimeMs: number,
  endTimeMs: number,
): OutbreakEvent {
  const worst = members.reduce((first, second) =>
    getImpact(second) > getImpact(first) ? second : first,
  );
  const maxMagnitude = Math.max(...members.map(({ magnitude }) => magnitude ?? 0));
  const states = rankStates(members);
  const time = getEventTime(getPathEnds(worst.path).start, startTimeMs);
  return {
    type: 'outbreak',
    id: `outbreak-${formatIdTime(startTimeMs)}`,
    name: `${joinStateNames(states.slice(0, 2))} outbreak`,
    rating: formatTornadoRating(maxMagnitude, startTimeMs),
    ...time,
    endTimeMs,
    endDate: getLocalDate(endTimeMs, time.timeZone),
    isProvisional: members.some(({ source }) => source !== 'spc'),
    peakTimeMs: worst.startTimeMs,
    states,
    path: worst.path.map(roundPosition),
    nearbyTowns: [],
    isRadarEra: false,
    tornadoCount: members.length,
    countsByMagnitude: [0, 1, 2, 3, 4, 5].map(
      (magnitude) => members.filter((member) => member.magnitude === magnitude).length,
    ),
    deathCount: members.reduce((total, { deathCount }) => total + (deathCount ?? 0), 0),
    injuryCount: members.reduce((total, { injuryCount }) => total + (injuryCount ?? 0), 0),
  };
}

/** Orders tornadoes within one outbreak, and is never shown. */
function getImpact({ magnitude, deathCount }: TornadoRecord): number {
  return (magnitude ?? 0) ** 2 + (deathCount ?? 0);
}

function rankStates(members: TornadoRecord[]): string[] {
  const impacts = new Map<string, number>();
  for (const member of members) {
    for (const state of member.states)
      impacts.set(state, (impacts.get(state) ?? 0) + getImpact(member));
  }
  return [...impacts].sort((first, second) => second[1] - first[1]).map(([state]) => state);
}
