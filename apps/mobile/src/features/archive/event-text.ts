import type { HistoricEvent } from '@tornado/model/historic-event';
import { STATE_NAMES } from '@tornado/model/states';

import type { createUnitFormat } from '../settings/unit-format';

export type UnitFormat = ReturnType<typeof createUnitFormat>;

const MONTH_ABBREVIATIONS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "May 20, 2013" or "Apr 26–28, 2011": the dates where it happened, whatever the device's zone. */
export function formatEventDate({
  date,
  endDate = date,
}: {
  date: string;
  endDate?: string;
}): string {
  const start = splitDate(date);
  const end = splitDate(endDate);
  const startText = `${start.month} ${start.day}${start.year === end.year ? '' : `, ${start.year}`}`;
  const endText = start.month === end.month ? end.day : `${end.month} ${end.day}`;
  return `${startText}${date === endDate ? '' : `–${endText}`}, ${end.year}`;
}

function splitDate(date: string) {
  const [year, month = 1, day] = date.split('-').map(Number);
  return { year, month: MONTH_ABBREVIATIONS[month - 1], day };
}

/** Names for one or two states, codes for up to four, and otherwise their number. */
export function formatStates({ states }: Pick<HistoricEvent, 'states'>): string {
  if (states.length <= 2) return states.map((state) => STATE_NAMES[state] ?? state).join(', ');
  return states.length <= 4 ? states.join(', ') : `${states.length} states`;
}

/** "Joplin, MO". */
export function formatListTitle({ type, name, states }: HistoricEvent): string {
  return type === 'tornado' ? `${name}, ${states.join('–')}` : name;
}

/** The one or two facts that follow the date in a list row. */
export function listRowFacts(event: HistoricEvent, format: UnitFormat): string[] {
  const formatLength = (lengthM: number | null) =>
    lengthM === null ? [] : [format.formatDistance(lengthM)];
  const formatDeaths = (count: number | null) =>
    count ? [count === 1 ? '1 death' : `${count} deaths`] : [];
  switch (event.type) {
    case 'tornado':
      return [...formatLength(event.lengthM), ...formatDeaths(event.deathCount)];
    case 'outbreak':
      return [`${event.tornadoCount} tornadoes`];
    case 'derecho':
      return formatLength(event.lengthM);
    case 'hurricane':
      return [
        event.landfalls[0]?.kind === 'closePass'
          ? `Passed near ${event.states.join(', ')}`
          : event.states.join(', '),
      ];
  }
}
