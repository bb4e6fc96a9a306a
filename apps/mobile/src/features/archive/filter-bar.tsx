import type { EventType, HistoricEvent } from '@tornado/model/historic-event';
import { STATE_NAMES } from '@tornado/model/states';
import {
  filterEvents,
  getDecade,
  getRatingGroup,
  type EventFilters,
} from '@tornado/science/catalogue/select-events';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { MARGIN, SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';

type FilterName = keyof EventFilters;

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

const FILTERS: Record<FilterName, FilterDefinition> = {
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

interface FilterBarProps {
  events: readonly HistoricEvent[];
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
}

export function FilterBar({ events, filters, onChange }: FilterBarProps) {
  const [sheet, setSheet] = useState<{ name: FilterName; isOpen: boolean }>({
    name: 'type',
    isOpen: false,
  });
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {(Object.keys(FILTERS) as FilterName[]).map((name) => {
          const { title, formatValue } = FILTERS[name];
          const value = filters[name];
          return value ? (
            <Chip
              key={name}
              isSelected
              label={formatValue(value)}
              aria-label={`Clear filter: ${formatValue(value)}`}
              trailingIcon={X}
              style={styles.chip}
              onPress={() => onChange({ ...filters, [name]: undefined })}
            />
          ) : (
            <Chip
              key={name}
              label={title}
              trailingIcon={ChevronDown}
              style={styles.chip}
              onPress={() => setSheet({ name, isOpen: true })}
            />
          );
        })}
      </ScrollView>
      <Sheet
        title={FILTERS[sheet.name].title}
        subtitle={FILTERS[sheet.name].subtitle}
        isOpen={sheet.isOpen}
        onClose={closeSheet}
      >
        <FilterOptions
          name={sheet.name}
          events={events}
          filters={filters}
          onChange={(nextFilters) => {
            closeSheet();
            onChange(nextFilters);
          }}
        />
      </Sheet>
    </>
  );
}

/** Offers only the values that the other filters leave, each with its number of events. */
function FilterOptions({ name, events, filters, onChange }: FilterBarProps & { name: FilterName }) {
  const { formatNumber } = useFormat();
  const { getValues, formatValue, compareValues } = FILTERS[name];
  const counts = new Map<string, number>();
  for (const value of filterEvents(events, { ...filters, [name]: undefined }).flatMap(getValues)) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return [...counts]
    .sort(([first], [second]) => compareValues(first, second))
    .map(([value, count], index) => (
      <ListRow
        key={value}
        title={formatValue(value)}
        value={formatNumber(count)}
        trailing={null}
        hasDivider={index > 0}
        onPress={() => onChange({ ...filters, [name]: value })}
      />
    ));
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN.page, marginVertical: SPACING.xxs },
  chips: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: MARGIN.page },
  chip: { flexGrow: 1 },
});
