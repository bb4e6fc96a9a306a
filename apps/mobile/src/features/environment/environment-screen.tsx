import { NO_INSETS } from '@tornado/render/camera';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/services';
import { useLocation } from '../../services/use-location';
import { MARGIN, SIZE, SPACING } from '../../ui/tokens';
import { FloatingControl, MapArea } from '../map/floating-controls';
import { MapView } from '../map/map-view';
import { useMapCamera } from '../map/use-map-camera';
import { STORED_LIVE_VIEW } from '../radar/stored-live-view';
import { MyLocationButton } from '../sites/my-location-button';
import { useOpenSounding } from '../sounding/use-open-sounding';
import { SoundingHint } from './sounding-hint';

const GREAT_PLAINS_CENTER = { lat: 38, lon: -96 };
const REGION_ZOOM = 4.2;
const LOCAL_ZOOM = 5.5;
const MAP_INSETS = { ...NO_INSETS, bottom: SIZE.touchTarget + MARGIN.map };

export function EnvironmentScreen() {
  const { keyValueStore } = useServices();
  const { left, right } = useSafeAreaInsets();
  const { position: ownPosition } = useLocation();
  const initialCenter = keyValueStore.getValue(STORED_LIVE_VIEW)?.camera ?? GREAT_PLAINS_CENTER;
  const camera = useMapCamera({ ...initialCenter, zoom: REGION_ZOOM });
  const openSounding = useOpenSounding();

  return (
    <MapArea style={styles.fill}>
      <MapView
        testID="environment-map"
        accessibilityLabel="Environment map"
        camera={camera}
        ownPosition={ownPosition}
        insets={MAP_INSETS}
        onLongPress={({ position }) => openSounding?.(position)}
      />
      <View style={[styles.bottomRow, { left, right }]}>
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
  bottomRow: {
    position: 'absolute',
    bottom: 0,
    margin: MARGIN.map,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  hint: { flexShrink: 1 },
});
