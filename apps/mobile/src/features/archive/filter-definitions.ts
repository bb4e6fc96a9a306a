import type { EventType, HistoricEvent } from '@tornado/model/historic-event';
import { STATE_NAMES } from '@tornado/model/states';
import {
  getDecade,
  getRatingGroup,
  type EventFilters,
} from '@tornado/science/catalogue/select-events';

export type FilterName = keyof EventFilters;

interface FilterDefinition {
  title: string;
  subtitle?: string;
  getValues: (event: HistoricEvent) => string[];
  formatValue: (value: string) => string;
  compareValues: (first: string, second: string) => number;
}

const TYPE_LABELS: Record<EventType, string> = {
  tornado: 'Tornadoes',
  outbreak: 'Outbreaks',
  derecho: 'Derechos',
  hurricane: 'Hurricanes',
};
const RATING_ORDER = [
  'F/EF5',
  'F/EF4',
  'F/EF3',
  'F/EF2',
  'Cat 5',
  'Cat 4',
  'Cat 3',
  'Cat 2',
  'Cat 1',
  'Definitive',
  'Likely',
  'Possible',
  'Hybrid',
];

const getStateName = (state: string) => STATE_NAMES[state] ?? state;

export const FILTERS: Record<FilterName, FilterDefinition> = {
  type: {
    title: 'Type',
    getValues: ({ type }) => [type],
    formatValue: (type) => TYPE_LABELS[type as EventType],
    compareValues: () => 0,
  },
  rating: {
    title: 'Rating',
    subtitle: 'An outbreak counts under its strongest tornado',
    getValues: (event) => [getRatingGroup(event)],
    formatValue: (rating) => (/\d/.test(rating) ? rating : `${rating} derecho`),
    compareValues: (first, second) => RATING_ORDER.indexOf(first) - RATING_ORDER.indexOf(second),
  },
  decade: {
    title: 'Decade',
    getValues: (event) => [getDecade(event)],
    formatValue: (decade) => decade,
    compareValues: (first, second) => second.localeCompare(first),
  },
  state: {
    title: 'State',
    getValues: ({ states }) => states,
    formatValue: getStateName,
    compareValues: (first, second) => getStateName(first).localeCompare(getStateName(second)),
  },
};
