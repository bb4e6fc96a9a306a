import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { createEventSearch } from '@tornado/science/catalogue/search';
import {
  getEventDistanceM,
  selectEvents,
  sortEvents,
  type EventFilters,
} from '@tornado/science/catalogue/select-events';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { RecyclingList } from '../../ui/recycling-list';
import { SearchField } from '../../ui/search-field';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { MARGIN, SPACING } from '../../ui/tokens';
import { useScreenFit } from '../../ui/use-screen-fit';
import { useFormat } from '../settings/use-format';
import type { Catalogue } from './catalogue-store';
import { EventRow } from './event-row';
import { FeaturedStorms } from './featured-storms';
import { FilterBar } from './filter-bar';
import { SortPicker, type EventSort } from './sort-picker';

export function EventBrowser({ catalogue }: { catalogue: Catalogue }) {
  const { events } = catalogue;
  const { isShort } = useScreenFit();
  const { formatNumber } = useFormat();
  const [typedQuery, setTypedQuery] = useState('');
  const [filters, setFilters] = useState<EventFilters>({});
  const [sort, setSort] = useState<EventSort>();
  const query = useDeferredValue(typedQuery.trim());
  const { order, position }: EventSort = sort ?? { order: query === '' ? 'newest' : 'relevance' };

  const searchEvents = useMemo(() => createEventSearch(events), [events]);
  // Sorted once per order, so that a keystroke only filters.
  const sortedEvents = useMemo(
    () => (order === 'relevance' ? undefined : sortEvents(events, order, position)),
    [events, order, position],
  );
  const results = useMemo(
    () => selectEvents(searchEvents(query), filters, sortedEvents),
    [searchEvents, query, filters, sortedEvents],
  );

  const listRef = useRef<FlashListRef<HistoricEvent>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters, sort]);

  const isNarrowed = query !== '' || Object.values(filters).some(Boolean);
  const resultCount = results.length === 1 ? '1 storm' : `${formatNumber(results.length)} storms`;

  function clearSearch() {
    setTypedQuery('');
    setFilters({});
  }

  return (
    <>
      <View style={isShort && styles.searchRow}>
        <View style={isShort && styles.searchField}>
          <SearchField
            label="Search storms"
            placeholder="Name, town, state or year"
            maxLength={80}
            value={typedQuery}
            onChangeText={setTypedQuery}
          />
        </View>
        <View style={isShort && styles.filters}>
          <FilterBar events={events} filters={filters} onChange={setFilters} />
        </View>
      </View>
      <View style={styles.list}>
        <RecyclingList
          ref={listRef}
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={({ item: event }) => (
            <EventRow
              event={event}
              catalogue={catalogue}
              distanceM={position && getEventDistanceM(event, position)}
            />
          )}
          ListHeaderComponent={
            <View style={styles.header}>
              {!isNarrowed && <FeaturedStorms catalogue={catalogue} />}
              <View style={styles.resultLine}>
                <Text variant="heading" role="heading" aria-level={2} aria-live="polite">
                  {isNarrowed ? resultCount : `All ${resultCount}`}
                </Text>
                <SortPicker order={order} onChange={setSort} />
              </View>
            </View>
          }
          ListEmptyComponent={
            <StateView
              state="empty"
              icon={SearchX}
              title="No storms found"
              message="The archive holds tornadoes rated F3 or EF3 and higher. Try a nearby town, or fewer filters."
              action={{ label: 'Show all storms', onPress: clearSearch }}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          // On the web any scroll counts as a drag, so returning to the top would end the typing.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={styles.listContent}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: MARGIN.page },
  searchField: { flex: 3 },
  filters: { flex: 4 },
  list: { flex: 1, marginHorizontal: -MARGIN.page },
  listContent: { paddingHorizontal: MARGIN.page },
  header: { gap: SPACING.xs, paddingTop: SPACING.xxs },
  resultLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
