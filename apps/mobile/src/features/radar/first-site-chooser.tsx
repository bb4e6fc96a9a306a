import { useIsFocused } from '@react-navigation/native';
import type { LatLon } from '@tornado/model/geo';
import { createRadarView, type RadarView } from '@tornado/model/radar-view';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import { startTransition, useEffect, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

import { useLocation } from '../../services/use-location';
import { MapView, type MapPress } from '../map/map-view';
import { useMapCamera } from '../map/use-map-camera';
import { useSiteOverlay } from '../map/use-site-overlay';
import { findNearestSite } from '../sites/nearest-site';
import { SitePicker } from '../sites/site-picker';
import type { FrameSource } from '../viewer/frames/frame-source';
import { prefetchFirstPicture } from '../viewer/frames/prefetch-first-picture';
import { MapControls } from '../viewer/layout/map-controls';
import { SitePill } from './site-pill';

const CENTRAL_US_CAMERA = { lat: 37.5, lon: -93, zoom: 3.2 };

interface FirstSiteChooserProps {
  source: FrameSource;
  onChoose: (view: RadarView) => void;
}

/** The Radar screen before it has a site: takes the nearest if location allows, or else asks. */
export function FirstSiteChooser({ source, onChoose }: FirstSiteChooserProps) {
  const camera = useMapCamera(CENTRAL_US_CAMERA);
  const siteOverlay = useSiteOverlay(undefined);
  const isFocused = useIsFocused();
  const { permission, position, isLocating } = useLocation();
  const [pickerState, setPickerState] = useState<'automatic' | 'open' | 'closed'>('automatic');

  const nearestSite = position && findNearestSite(position);
  useEffect(() => {
    if (nearestSite) onChoose(createRadarView(nearestSite, position));
  }, [nearestSite, position, onChoose]);

  const needsManualChoice = permission !== undefined && !isLocating && !nearestSite;
  const isPickerOpen = pickerState === 'automatic' ? needsManualChoice : pickerState === 'open';

  const chooseSite = (site: RadarSite, center?: LatLon) => {
    const view = createRadarView(site, center);
    prefetchFirstPicture(source, { site, view, viewport: Dimensions.get('window') });
    // A synchronous render of the viewer would hold the request back.
    startTransition(() => onChoose(view));
  };
  const handleMapPress = ({ markerId }: MapPress) => {
    const site = markerId === undefined ? undefined : findSite(markerId);
    if (site) chooseSite(site);
  };

  return (
    <View style={styles.fill}>
      <MapView
        testID="radar-map"
        accessibilityLabel="Map of radar sites"
        camera={camera}
        overlays={[siteOverlay]}
        style={styles.fill}
        onPress={handleMapPress}
      />
      <MapControls
        title={
          <SitePill
            title="Choose a radar"
            status={isLocating ? 'Finding the nearest…' : 'Search, or tap one on the map'}
            dotColor="muted"
            isLoading={isLocating}
            onPress={() => setPickerState('open')}
          />
        }
      />
      <SitePicker
        isOpen={isPickerOpen && isFocused}
        onSelect={chooseSite}
        onClose={() => setPickerState('closed')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
