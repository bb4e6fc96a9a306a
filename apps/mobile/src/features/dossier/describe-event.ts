// Plain sentences and headline figures composed from an event's recorded facts, and nothing else.
import type { Survey } from '@tornado/model/dossier';
import {
  getHurricaneCategory,
  type DerechoEvent,
  type HistoricEvent,
  type HurricaneEvent,
  type OutbreakEvent,
  type TornadoEvent,
} from '@tornado/model/historic-event';
import { MPS_PER_KNOT, MPS_PER_MPH } from '@tornado/model/units';
import { getStrongestLandfall } from '@tornado/science/catalogue/related-events';

import { DISCREPANCY_NOTES } from './discrepancy-notes';
import { formatHurricaneWind, formatLandfallPlace, type EventFormat } from './event-format';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

export interface EventDescription {
  /** A figure that is not on record is left out. */
  figures: Figure[];
  text: string;
  /** The provider of the figures. */
  source: string;
}

/** The winds that each rating stands for, in mph. EF5 is "over 200". */
const RATING_WINDS_MPH: Partial<Record<string, number[]>> = {
  F3: [158, 206],
  F4: [207, 260],
  F5: [261, 318],
  EF3: [136, 165],
  EF4: [166, 200],
  EF5: [200],
};

const TORNADO_SOURCES: Record<TornadoEvent['source'], string> = {
  spc: 'Storm Prediction Center tornado database',
  ncei: 'NCEI Storm Events Database',
  dat: 'NWS Damage Assessment Toolkit (preliminary)',
};

export function describeEvent(
  event: HistoricEvent,
  survey: Survey | null,
  format: EventFormat,
): EventDescription {
  switch (event.type) {
    case 'tornado':
      return describeTornado(event, survey, format);
    case 'outbreak':
      return describeOutbreak(event, format);
    case 'derecho':
      return describeDerecho(event, format);
    case 'hurricane':
      return describeHurricane(event, format);
  }
}

function describeTornado(
  event: TornadoEvent,
  survey: Survey | null,
  format: EventFormat,
): EventDescription {
  const { rating, lengthM, widthM, endTimeMs, nearbyTowns } = event;
  const extent = [
    lengthM !== null && `${format.formatDistance(lengthM)} long`,
    widthM !== null && `${format.formatQuantity('width', widthM)} wide`,
  ].filter((part) => part !== false);
  const scaleName = rating.startsWith('EF') ? 'Enhanced Fujita' : 'original Fujita';
  return {
    figures: [
      getWindFigure(rating, survey?.peakWindMps ?? null, format),
      lengthM !== null && { label: 'Path', ...format.formatQuantityParts('distance', lengthM) },
      widthM !== null && { label: 'Width', ...format.formatQuantityParts('width', widthM) },
      event.deathCount !== null && {
        label: 'Deaths',
        value: format.formatNumber(event.deathCount),
      },
    ].filter((figure) => figure !== false),
    text: joinSentences([
      `It touched down at ${format.formatTime(event.timeMs)}${endTimeMs === null ? '' : ` and lifted at ${format.formatClock(endTimeMs)}`}.`,
      extent.length > 0 && `Its path is recorded as ${extent.join(' and ')}.`,
      nearbyTowns.length > 0 && `Places nearby include ${joinNames(nearbyTowns.slice(0, 3))}.`,
      `The worst damage was rated ${rating} on the ${scaleName} scale.`,
      describeCasualties(event, format),
      DISCREPANCY_NOTES[event.id] ?? false,
    ]),
    source:
      TORNADO_SOURCES[event.source] +
      (event.source === 'spc' && endTimeMs !== null ? '; end time from NWS survey records' : ''),
  };
}

function getWindFigure(
  rating: string,
  peakWindMps: number | null,
  format: EventFormat,
): Figure | false {
  if (peakWindMps !== null)
    return { label: 'Peak wind', ...format.formatQuantityParts('speed', peakWindMps) };
  const limits = RATING_WINDS_MPH[rating]?.map(
    (windMph) => format.formatQuantityParts('speed', windMph * MPS_PER_MPH).value,
  );
  if (!limits) return false;
  return {
    label: `${rating} range`,
    value: limits.length > 1 ? limits.join('–') : `${limits.join('')}+`,
    unit: format.getUnit('speed').symbol,
  };
}

function describeOutbreak(event: OutbreakEvent, format: EventFormat): EventDescription {
  const { formatNumber, formatDate, formatTime } = format;
  const significantCount = event.countsByMagnitude.slice(2).reduce((total, count) => total + count);
  const [start, end] = [event.timeMs, event.endTimeMs ?? event.timeMs].map(
    (timeMs) => `${formatTime(timeMs)} on ${formatDate(timeMs)}`,
  );
  return {
    figures: [
      { label: 'Tornadoes', value: formatNumber(event.tornadoCount) },
      { label: `${event.rating.slice(0, -1)}2 or higher`, value: formatNumber(significantCount) },
      { label: 'Injuries', value: formatNumber(event.injuryCount) },
      { label: 'Deaths', value: formatNumber(event.deathCount) },
    ],
    text: joinSentences([
      `From ${start} to ${end}, ${event.tornadoCount} tornadoes were recorded in the United States.`,
      describeCasualties(event, format),
      event.isProvisional && 'These totals are provisional, and some tornadoes may be missing.',
      DISCREPANCY_NOTES[event.id] ?? 'Other accounts may count a different span of time.',
    ]),
    source:
      'Storm Prediction Center tornado database; NCEI Storm Events and NWS surveys for recent years',
  };
}

function describeDerecho(event: DerechoEvent, format: EventFormat): EventDescription {
  const { lengthM, timeMs, nearbyTowns } = event;
  const peakGustKt = event.strongestGusts[0]?.gustKt ?? null;
  const durationMs = (event.endTimeMs ?? timeMs) - timeMs;
  return {
    figures: [
      peakGustKt !== null && {
        label: 'Top gust report',
        ...format.formatQuantityParts('speed', peakGustKt * MPS_PER_KNOT),
      },
      { label: 'Swath', ...format.formatQuantityParts('distance', lengthM) },
      { label: 'Derecho class', value: event.rating },
    ].filter((figure) => figure !== false),
    text: joinSentences([
      `Its swath of damaging wind began at ${format.formatTime(timeMs)} and ran ${format.formatDistance(lengthM)} in ${format.formatDuration(durationMs)}.`,
      nearbyTowns.length > 0 &&
        `Places near its path include ${joinNames(nearbyTowns.slice(0, 4))}.`,
      peakGustKt === null
        ? 'No gust reports are held for it.'
        : `The strongest gust reported along it was ${format.formatSpeed(peakGustKt * MPS_PER_KNOT)}, which may be an estimate.`,
      'The map’s line joins the two ends of the swath, which was far wider. The derecho catalog does not record casualties.',
    ]),
    source:
      'Derecho catalog of Squitieri, Wade and Jirak (Storm Prediction Center); NCEI wind reports',
  };
}

function describeHurricane(event: HurricaneEvent, format: EventFormat): EventDescription {
  const landfall = getStrongestLandfall(event);
  const isClosePass = landfall.kind === 'closePass';
  const place = formatLandfallPlace(landfall);
  const strength = landfall.isPostTropical
    ? 'as a post-tropical storm with hurricane-force winds'
    : `at Category ${getHurricaneCategory(landfall.windKt)}`;
  const peakWind = formatHurricaneWind(event.peakWindKt, format);
  const windLabels = {
    recorded: 'At landfall',
    interpolated: 'Landfall, estimated',
    closePass: 'At closest pass',
  };
  return {
    figures: [
      { label: windLabels[landfall.kind], ...formatHurricaneWind(landfall.windKt, format) },
      { label: 'Lifetime peak', ...peakWind },
      event.minPressureHpa !== null && {
        label: 'Lowest pressure',
        value: String(event.minPressureHpa),
        unit: 'mb',
      },
    ].filter((figure) => figure !== false),
    text: joinSentences([
      isClosePass
        ? `Its center passed close to ${place} ${strength}. The best track shows no US landfall at hurricane strength.`
        : `${event.landfalls.length > 1 ? 'Its strongest US landfall was' : 'It came ashore'} ${landfall.nearestTown ? 'near' : 'in'} ${place} ${strength}.`,
      `At its peak it was Category ${getHurricaneCategory(event.peakWindKt)}, with sustained winds of ${peakWind.value} ${peakWind.unit}.`,
      'The best track does not record casualties, storm surge or damage.',
    ]),
    source: 'National Hurricane Center best track (HURDAT2)',
  };
}

function describeCasualties(
  { deathCount, injuryCount }: TornadoEvent | OutbreakEvent,
  format: EventFormat,
): string | false {
  const formatCount = (count: number, singular: string, plural: string) =>
    `${count === 0 ? 'no' : format.formatNumber(count)} ${count === 1 ? singular : plural}`;
  const parts = [
    deathCount !== null && formatCount(deathCount, 'death', 'deaths'),
    injuryCount !== null && formatCount(injuryCount, 'injury', 'injuries'),
  ].filter((part) => part !== false);
  return parts.length > 0 && `The record lists ${parts.join(' and ')}.`;
}

function joinSentences(sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** "A, B and C". Hermes has no Intl.ListFormat. */
function joinNames(names: string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}
