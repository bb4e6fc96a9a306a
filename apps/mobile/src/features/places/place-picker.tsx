import type { LatLon } from '@tornado/model/geo';
import type { SavedPlace } from '@tornado/model/places';
import { findNearestTown } from '@tornado/science/nearest-town';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { SearchField } from '../../ui/search-field';
import { SheetList } from '../../ui/sheet';
import { StateView } from '../../ui/state-view';
import { SPACING } from '../../ui/tokens';
import { LocationErrorBanner } from '../sites/location-error-banner';
import { searchTowns } from '../sites/town-search';
import { usePositionRequest } from '../sites/use-position-request';

const MAX_RESULT_COUNT = 30;
/** About 100 m: enough to place it inside a warning, without naming a house. */
const POSITION_DECIMALS = 3;

function createPlaceAt(position: LatLon): SavedPlace {
  const lat = Number(position.lat.toFixed(POSITION_DECIMALS));
  const lon = Number(position.lon.toFixed(POSITION_DECIMALS));
  const town = findNearestTown(position);
  return { name: town ? `Near ${town.name}, ${town.state}` : `${lat}, ${lon}`, lat, lon };
}

/** The content of a sheet with `layout="list"`. */
export function PlacePicker({ onSelect }: { onSelect: (place: SavedPlace) => void }) {
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query);
  const positionRequest = usePositionRequest((position) => onSelect(createPlaceAt(position)));
  const places = useMemo(
    () =>
      searchTowns(searchedQuery, MAX_RESULT_COUNT).map(({ name, state, lat, lon }) => ({
        name: `${name}, ${state}`,
        lat,
        lon,
      })),
    [searchedQuery],
  );

  return (
    <>
      <SearchField
        label="Search for a town"
        placeholder="Town and state"
        value={query}
        onChangeText={setQuery}
      />
      <SheetList
        data={places}
        keyExtractor={({ lat, lon }) => `${lat},${lon}`}
        ListHeaderComponent={
          <>
            <ListRow
              icon={LocateFixed}
              style={styles.firstRow}
              title="Where I am now"
              subtitle={
                positionRequest.isPending ? 'Finding you…' : 'A fixed spot. It won’t follow you.'
              }
              disabled={positionRequest.isPending}
              onPress={() => positionRequest.mutate()}
            />
            {positionRequest.isError && <LocationErrorBanner />}
          </>
        }
        ListEmptyComponent={
          searchedQuery.trim().length > 1 ? (
            <StateView
              state="empty"
              icon={Search}
              title="No town found"
              message="Check the spelling, or try a town nearby."
            />
          ) : undefined
        }
        renderItem={({ item: place }) => (
          <ListRow icon={MapPin} title={place.name} hasDivider onPress={() => onSelect(place)} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ firstRow: { marginTop: SPACING.sm } });
