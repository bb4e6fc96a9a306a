import type { LatLon } from '@tornado/model/geo';
import type { Discussion, Outlook } from '@tornado/model/outlook';
import type { Warning } from '@tornado/model/warning';
import { NO_INSETS } from '@tornado/render/camera';
import { isInsidePolygons } from '@tornado/science/polygons';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/services';
import { useLocation } from '../../services/use-location';
import { useTheme } from '../../ui/theme';
import { MARGIN, SIZE, SPACING } from '../../ui/tokens';
import { FloatingControl, MapArea } from '../map/floating-controls';
import { MapView, type MapPress } from '../map/map-view';
import { useMapCamera } from '../map/use-map-camera';
import { STORED_LIVE_VIEW } from '../radar/stored-live-view';
import { MyLocationButton } from '../sites/my-location-button';
import { useOpenSounding } from '../sounding/use-open-sounding';
import { createDiscussionOverlay } from './discussion-overlay';
import { createOutlookOverlay } from './outlook-overlay';
import { SoundingHint } from './sounding-hint';
import { createWatchOverlay } from './watch-overlay';

const GREAT_PLAINS_CENTER = { lat: 38, lon: -96 };
const REGION_ZOOM = 4.2;
const LOCAL_ZOOM = 5.5;
const BOTTOM_ROW_HEIGHT = SIZE.touchTarget + MARGIN.map;

/** A layer that is switched off is undefined. */
interface EnvironmentMapProps {
  outlook: Outlook | undefined;
  watches: Warning[] | undefined;
  discussions: Discussion[] | undefined;
  /** Receives a watch's `id` or a discussion's `productId`. */
  onSelectArea: (id: string) => void;
  onSelectOutlook: (position: LatLon) => void;
  /** The controls at the top of the map. */
  children: ReactNode;
}

export function EnvironmentMap({
  outlook,
  watches,
  discussions,
  onSelectArea,
  onSelectOutlook,
  children,
}: EnvironmentMapProps) {
  const { keyValueStore } = useServices();
  const { top, left } = useSafeAreaInsets();
  const themeName = useTheme().name;
  const { position: ownPosition } = useLocation();
  const initialCenter = keyValueStore.getValue(STORED_LIVE_VIEW)?.camera ?? GREAT_PLAINS_CENTER;
  const camera = useMapCamera({ ...initialCenter, zoom: REGION_ZOOM });
  const openSounding = useOpenSounding();
  const overlays = useMemo(
    () =>
      [
        outlook && createOutlookOverlay(outlook, themeName),
        discussions && createDiscussionOverlay(discussions, themeName),
        watches && createWatchOverlay(watches, themeName),
      ].filter((overlay) => overlay !== undefined),
    [outlook, discussions, watches, themeName],
  );

  function handlePress({ position, markerId }: MapPress) {
    // Discussions come first, because one often lies inside a watch.
    const areaId =
      markerId ??
      discussions?.find(({ polygons }) => isInsidePolygons(position, polygons))?.productId ??
      watches?.find(({ polygons }) => isInsidePolygons(position, polygons))?.id;
    if (areaId) onSelectArea(areaId);
    else if (outlook?.areas.some(({ polygons }) => isInsidePolygons(position, polygons)))
      onSelectOutlook(position);
  }

  return (
    <MapArea style={styles.fill}>
      <MapView
        testID="environment-map"
        accessibilityLabel="Environment map"
        camera={camera}
        overlays={overlays}
        ownPosition={ownPosition}
        insets={{ ...NO_INSETS, left, bottom: BOTTOM_ROW_HEIGHT }}
        onPress={handlePress}
        onLongPress={({ position }) => openSounding?.(position)}
      />
      <View style={[styles.controls, { top, left }]}>{children}</View>
      <View style={[styles.controls, styles.bottomRow, { left }]}>
        <FloatingControl style={styles.hint}>
          <SoundingHint camera={camera} />
        </FloatingControl>
        <FloatingControl>
          <MyLocationButton
            onLocate={(position) =>
              camera.animateTo({ ...position, zoom: Math.max(camera.get().zoom, LOCAL_ZOOM) })
            }
          />
        </FloatingControl>
      </View>
    </MapArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    right: 0,
    margin: MARGIN.map,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bottomRow: {
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hint: { flexShrink: 1 },
});
