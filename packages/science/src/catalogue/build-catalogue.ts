import type { Survey } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';
import type { HistorySources } from '@tornado/model/historic-records';

import { createDerechoEvent } from './derechos.ts';
import { createHurricaneEvent } from './hurricanes.ts';
import { KNOWN_NAMES } from './known-names.ts';
import { findOutbreaks } from './outbreaks.ts';
import { isInRadarEra } from './radar-target.ts';
import { indexByDay } from './segments.ts';
import { assignStableIds } from './stable-ids.ts';
import { createSurvey } from './survey.ts';
import { listTornadoes } from './tornado-list.ts';
import { createTornadoEvent } from './tornadoes.ts';

const MIN_CATALOGUED_MAGNITUDE = 3;

export interface BuiltCatalogue {
  events: HistoricEvent[];
  surveysByEventId: Map<string, Survey>;
}

/** `previousEvents` supplies the ids to keep, and the events whose source is absent from `sources`. */
export function buildCatalogue(
  sources: HistorySources,
  previousEvents: readonly HistoricEvent[],
): BuiltCatalogue {
  const records = listTornadoes(sources);
  const getCountySegments = indexByDay(sources.countySegments);
  const getSurveyLines = indexByDay(sources.surveyLines);
  const tornadoes = records
    .filter(({ magnitude }) => magnitude !== null && magnitude >= MIN_CATALOGUED_MAGNITUDE)
    .map((record) => {
      const survey = createSurvey(
        record,
        getCountySegments(record.startTimeMs),
        getSurveyLines(record.startTimeMs),
      );
      return { survey, event: createTornadoEvent(record, survey) };
    });
  const outbreaks = findOutbreaks(records);
  const events: HistoricEvent[] = [
    ...tornadoes.map(({ event }) => event),
    ...outbreaks,
    ...(sources.derechos?.map(createDerechoEvent) ??
      structuredClone(previousEvents.filter(({ type }) => type === 'derecho'))),
    ...sources.cyclones.flatMap((cyclone) => createHurricaneEvent(cyclone) ?? []),
  ];

  assignStableIds(events, previousEvents);
  for (const event of events) {
    event.name = KNOWN_NAMES[event.id] ?? event.name;
    event.isRadarEra = isInRadarEra(event);
  }
  for (const { event } of tornadoes) {
    event.outbreakId =
      outbreaks.find(
        ({ timeMs, endTimeMs }) => timeMs <= event.timeMs && event.timeMs <= (endTimeMs ?? timeMs),
      )?.id ?? null;
  }
  const ids = new Set(events.map(({ id }) => id));
  events.push(
    ...listTornadoesWithoutSource(previousEvents, sources).filter(({ id }) => !ids.has(id)),
  );
  return {
    events,
    surveysByEventId: new Map(
      tornadoes.flatMap(({ event, survey }) => (survey ? [[event.id, survey]] : [])),
    ),
  };
}

/** The tornadoes known only from damage surveys, in years for which `surveyLines` is empty. */
function listTornadoesWithoutSource(
  events: readonly HistoricEvent[],
  { surveyLines }: HistorySources,
): HistoricEvent[] {
  const getYear = (timeMs: number) => new Date(timeMs).getUTCFullYear();
  const surveyYears = new Set(surveyLines.map(({ startTimeMs }) => getYear(startTimeMs)));
  return events.filter(
    (event) =>
      event.type === 'tornado' && event.source === 'dat' && !surveyYears.has(getYear(event.timeMs)),
  );
}
