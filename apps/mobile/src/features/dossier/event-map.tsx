import type { HistoricEvent } from '@tornado/model/historic-event';
import { getPathEnds } from '@tornado/science/catalogue/path-geometry';
import { useEffect, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../ui/theme';
import type { Catalogue } from '../archive/catalogue-store';
import { getTrackLines } from '../archive/track-lines';
import { MapView } from '../map/map-view';
import { useMapCamera } from '../map/use-map-camera';
import type { EventFormat } from './event-format';
import { createEventOverlay } from './event-overlay';

const MAX_FIT_ZOOM = 10;
const FIT_PADDING = 36;
const BUTTON_ROW_HEIGHT = 64;
const SCALE_BAR_HEIGHT = 28;

interface EventMapProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  format: EventFormat;
  /** Keeps the scale bar and attribution above the home bar. */
  isFullScreen?: boolean;
}

export function EventMap({ event, catalogue, format, isFullScreen = false }: EventMapProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { lines, bounds } = useMemo(() => getTrackLines(event, catalogue), [event, catalogue]);
  const overlays = useMemo(
    () => [createEventOverlay(event, lines, theme, format)],
    [event, lines, theme, format],
  );

  const camera = useMapCamera({ ...getPathEnds(event.path).start, zoom: MAX_FIT_ZOOM });
  useEffect(() => {
    const padding = {
      top: insets.top + BUTTON_ROW_HEIGHT,
      right: FIT_PADDING,
      bottom: FIT_PADDING + SCALE_BAR_HEIGHT,
      left: FIT_PADDING,
    };
    camera.fitBounds(bounds, { padding, maxZoom: MAX_FIT_ZOOM });
  }, [camera, bounds, insets.top]);

  return (
    <MapView
      camera={camera}
      overlays={overlays}
      insets={isFullScreen ? insets : undefined}
      accessibilityLabel={`Map of the path: ${event.name}`}
    />
  );
}
