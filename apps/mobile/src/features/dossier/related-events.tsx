import type { HistoricEvent } from '@tornado/model/historic-event';
import {
  getStrongestLandfall,
  listConcurrentTornadoes,
  listNearbyHurricanes,
  NEARBY_LANDFALL_DISTANCE_M,
  NEARBY_TORNADO_DISTANCE_M,
} from '@tornado/science/catalogue/related-events';
import { sortEvents } from '@tornado/science/catalogue/select-events';
import { memo } from 'react';

import type { Catalogue } from '../archive/catalogue-store';
import { formatLandfallPlace, type EventFormat } from './event-format';
import { EventListSection } from './event-list-section';

interface RelatedEventsProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  format: EventFormat;
}

export const RelatedEvents = memo(function RelatedEvents({
  event,
  catalogue,
  format,
}: RelatedEventsProps) {
  switch (event.type) {
    case 'tornado':
      return null;
    case 'outbreak':
      return (
        <EventListSection
          title={`Rated ${event.rating.slice(0, -1)}3 or higher`}
          footnote="These are the tornadoes drawn on the map."
          events={sortEvents(catalogue.listTornadoes(event), 'deadliest')}
          catalogue={catalogue}
        />
      );
    case 'derecho':
      return (
        <EventListSection
          title="Strong tornadoes at the time"
          footnote={`These began within ${format.formatDistance(NEARBY_TORNADO_DISTANCE_M)} of the map’s line. They may have come from separate storms.`}
          events={listConcurrentTornadoes(event, catalogue.events)}
          catalogue={catalogue}
        />
      );
    case 'hurricane':
      return (
        <EventListSection
          title="Others on this coast"
          footnote={`These reached the coast within ${format.formatDistance(NEARBY_LANDFALL_DISTANCE_M)} of where this one did (${formatLandfallPlace(getStrongestLandfall(event))}). Each badge is for that storm’s strongest US landfall, which may have been elsewhere.`}
          events={listNearbyHurricanes(event, catalogue.events)}
          catalogue={catalogue}
        />
      );
  }
});
