import type { HistoricEvent } from '@tornado/model/historic-event';
import type { Insets } from '@tornado/render/camera';
import { getPathEnds } from '@tornado/science/catalogue/path-geometry';
import { useEffect, useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import type { Catalogue } from '../archive/catalogue-store';
import { getTrackLines } from '../archive/track-lines';
import { MapView } from '../map/map-view';
import { useMapCamera } from '../map/use-map-camera';
import type { EventFormat } from './event-format';
import { createEventOverlay } from './event-overlay';

export const MAX_FIT_ZOOM = 10;
const FIT_PADDING = 36;
const BUTTON_ROW_HEIGHT = 64;
const SCALE_BAR_HEIGHT = 28;

interface EventMapProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  format: EventFormat;
  /** The system bars that cover the map. */
  insets: Insets;
}

export function EventMap({ event, catalogue, format, insets }: EventMapProps) {
  const theme = useTheme();
  const { lines, bounds } = useMemo(() => getTrackLines(event, catalogue), [event, catalogue]);
  const overlays = useMemo(
    () => [createEventOverlay(event, lines, theme, format)],
    [event, lines, theme, format],
  );

  const camera = useMapCamera({ ...getPathEnds(event.path).start, zoom: MAX_FIT_ZOOM });
  useEffect(() => {
    const padding = {
      top: insets.top + BUTTON_ROW_HEIGHT,
      right: insets.right + FIT_PADDING,
      bottom: insets.bottom + FIT_PADDING + SCALE_BAR_HEIGHT,
      left: insets.left + FIT_PADDING,
    };
    camera.fitBounds(bounds, { padding, maxZoom: MAX_FIT_ZOOM });
  }, [camera, bounds, insets.top, insets.right, insets.bottom, insets.left]);

  return (
    <MapView
      camera={camera}
      overlays={overlays}
      insets={insets}
      accessibilityLabel={`Map of the path: ${event.name}`}
    />
  );
}
