import { skipToken, useQuery } from '@tanstack/react-query';
import type { EventType, HistoricEvent } from '@tornado/model/historic-event';

import { OBSERVATION_LOADERS } from '../../../assets/observations';
import { useServices } from '../../services/services';
import { formatEventDate } from '../archive/event-text';
import { DossierSection } from './dossier-section';
import type { EventFormat } from './event-format';
import { FigureRow } from './figure-row';
import { readObservations } from './observation-store';

const REFERENCE_NAMES: Record<EventType, string> = {
  tornado: 'the path',
  outbreak: 'the worst tornado’s touchdown',
  derecho: 'the middle of the swath',
  hurricane: 'the storm’s center',
};

/** Hidden when no observations are bundled for the event. */
export function ObservationsSection({
  event,
  format,
}: {
  event: HistoricEvent;
  format: EventFormat;
}) {
  const { storage } = useServices();
  const loadFile = OBSERVATION_LOADERS[event.id];
  const { data: observations } = useQuery({
    queryKey: ['observations', event.id],
    queryFn: loadFile ? () => readObservations(storage, event.id, loadFile) : skipToken,
    staleTime: 'static',
  });
  if (!observations) return null;

  const { highC, lowC, precipitationM, stationName, distanceM } = observations;
  const figures = [
    highC !== null && { label: 'High', ...format.formatQuantityParts('temperature', highC) },
    lowC !== null && { label: 'Low', ...format.formatQuantityParts('temperature', lowC) },
    precipitationM !== null && {
      label: 'Precipitation',
      ...format.formatQuantityParts('precipitation', precipitationM),
    },
  ].filter((figure) => figure !== false);
  return (
    <DossierSection
      title="That day"
      footnote={`${stationName}, ${format.formatDistance(distanceM)} from ${REFERENCE_NAMES[event.type]}, on ${formatEventDate(observations)}. NOAA daily records, compiled by Lai and Dzombak.`}
    >
      <FigureRow figures={figures} />
    </DossierSection>
  );
}
