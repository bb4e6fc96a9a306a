import type { LatLon } from '@tornado/model/geo';
import type { RadarSite } from '@tornado/model/site';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../services/use-location';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SearchField } from '../../ui/search-field';
import { Sheet, SheetList } from '../../ui/sheet';
import { StateView } from '../../ui/state-view';
import { SPACING } from '../../ui/tokens';
import { LocationErrorBanner } from './location-error-banner';
import { findNearestSite } from './nearest-site';
import { SiteRow } from './site-row';
import { searchSites, type SiteMatch } from './site-search';
import { usePositionRequest } from './use-position-request';

interface SiteSearchProps {
  selectedSite?: RadarSite;
  /** `center` is what the user asked to see: a town, their own position, or the site. */
  onSelect: (site: RadarSite, center: LatLon) => void;
}

interface SitePickerProps extends SiteSearchProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SitePicker({ isOpen, selectedSite, onSelect, onClose }: SitePickerProps) {
  return (
    <Sheet
      title="Choose a radar"
      subtitle={selectedSite ? undefined : 'The nearest one sees your storms best.'}
      layout="list"
      isOpen={isOpen}
      onClose={onClose}
    >
      <SiteSearch
        selectedSite={selectedSite}
        onSelect={(site, center) => {
          onClose();
          onSelect(site, center);
        }}
      />
    </Sheet>
  );
}

function SiteSearch({ selectedSite, onSelect }: SiteSearchProps) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { position } = useLocation();
  const origin = position ?? selectedSite ?? null;
  const matches = useMemo(() => searchSites(deferredQuery, origin), [deferredQuery, origin]);

  return (
    <>
      <View style={styles.header}>
        <SearchField
          label="Search radars"
          placeholder="Town, state or radar ID"
          maxLength={80}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => {
            const [match] = query.trim() === '' ? [] : searchSites(query, origin);
            if (match) onSelect(match.site, match.town ?? match.site);
          }}
        />
      </View>
      <SheetList
        data={matches}
        keyExtractor={getMatchKey}
        renderItem={({ item: match, index }) => (
          <SiteRow
            match={match}
            isSelected={!match.town && match.site === selectedSite}
            showsDistance={position !== undefined}
            hasDivider={index > 0}
            onPress={() => onSelect(match.site, match.town ?? match.site)}
          />
        )}
        ListHeaderComponent={query === '' ? <NearestSiteButton onSelect={onSelect} /> : undefined}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          <StateView
            state="empty"
            icon={SearchX}
            title="No radar or town found"
            message="Check the spelling, or try a larger town nearby."
          />
        }
      />
    </>
  );
}

function getMatchKey({ site, town }: SiteMatch): string {
  return town ? `${town.name} ${town.lat} ${town.lon}` : site.id;
}

function NearestSiteButton({ onSelect }: Pick<SiteSearchProps, 'onSelect'>) {
  const request = usePositionRequest((position) => {
    const site = findNearestSite(position);
    if (site) onSelect(site, position);
  });
  if (request.isError) return <LocationErrorBanner />;
  if (request.data && !findNearestSite(request.data)) {
    return <Banner message="No radar in the US network reaches your location." />;
  }
  return (
    <Button
      label="Use my location"
      icon={LocateFixed}
      variant="secondary"
      isCompact
      isBusy={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.sm } });
