import type { HistoricEvent } from '@tornado/model/historic-event';
import { filterEvents, type EventFilters } from '@tornado/science/catalogue/select-events';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { MARGIN, SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import { FILTERS, type FilterName } from './filter-definitions';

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
