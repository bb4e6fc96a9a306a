import type { Survey } from '@tornado/model/dossier';
import { getMagnitude, type HistoricEvent } from '@tornado/model/historic-event';
import { getCameraForBounds } from '@tornado/render/camera';
import type { FactCard } from '@tornado/render/fact-card';
import { drawMapSnapshot } from '@tornado/render/snapshot';

import type { Theme } from '../../ui/theme';
import type { Catalogue } from '../archive/catalogue-store';
import { getIntensityColors } from '../archive/intensity-colors';
import { getTrackLines } from '../archive/track-lines';
import { describeEvent } from './describe-event';
import { formatEventSubtitle, type EventFormat } from './event-format';
import { MAX_FIT_ZOOM } from './event-map';
import { createEventOverlay } from './event-overlay';

const FIT_OPTIONS = {
  padding: { top: 40, right: 40, bottom: 48, left: 40 },
  maxZoom: MAX_FIT_ZOOM,
};

interface DossierCardInputs {
  event: HistoricEvent;
  catalogue: Catalogue;
  survey: Survey | null;
  format: EventFormat;
  theme: Theme;
}

/** The picture that a dossier shares: its map and headline figures. */
export function createDossierCard({
  event,
  catalogue,
  survey,
  format,
  theme,
}: DossierCardInputs): FactCard {
  const { figures, source } = describeEvent(event, survey, format);
  const { lines, bounds } = getTrackLines(event, catalogue);
  const overlays = [createEventOverlay(event, lines, theme, format)];
  const magnitude = getMagnitude(event);
  return {
    title: event.name,
    subtitle: formatEventSubtitle(event, format),
    rating:
      magnitude === null
        ? undefined
        : { text: event.rating, color: getIntensityColors(magnitude).light },
    drawPicture: (context, canvas, size) =>
      drawMapSnapshot(
        context,
        canvas,
        { overlays },
        getCameraForBounds(bounds, size, FIT_OPTIONS),
        size,
      ),
    figures,
    attribution: source,
  };
}
