import { WARNING_ARCHIVE_START_MS } from '@tornado/model/archive-api';
import type { Dossier, Survey } from '@tornado/model/dossier';
import type { TornadoEvent } from '@tornado/model/historic-event';

import { Text } from '../../ui/text';
import { EventBalloonSection } from '../sounding/event-balloon-section';
import { DossierSection } from './dossier-section';
import type { EventFormat } from './event-format';
import { Passage } from './passage';
import { WarningTimelineCard } from './warning-timeline-card';

const NARRATIVE_SOURCE = 'National Weather Service, in NCEI Storm Events';

interface TornadoSectionsProps {
  event: TornadoEvent;
  dossier: Dossier;
  format: EventFormat;
}

export function TornadoSections({ event, dossier, format }: TornadoSectionsProps) {
  const { summary, survey, warningTimeline } = dossier;
  const narrative = survey?.narrative;
  return (
    <>
      {warningTimeline && warningTimeline.items.length > 0 && (
        <WarningTimelineCard event={event} timeline={warningTimeline} format={format} />
      )}
      {summary && (
        <DossierSection title="Setup">
          <Passage text={summary.setup.text} source={`Summarized from: ${summary.setup.source}`} />
        </DossierSection>
      )}
      {!summary && survey?.episodeNarrative ? (
        <DossierSection title="Setup and overview">
          <Passage text={survey.episodeNarrative} source={NARRATIVE_SOURCE} isQuotation />
        </DossierSection>
      ) : null}
      <EventBalloonSection eventId={event.id} />
      {summary || narrative ? (
        <DossierSection title="Damage survey">
          {summary && (
            <Passage
              text={summary.survey.text}
              source={`Summarized from: ${summary.survey.source}`}
            />
          )}
          {narrative ? <Passage text={narrative} source={NARRATIVE_SOURCE} isQuotation /> : null}
        </DossierSection>
      ) : null}
    </>
  );
}

/** Says what the map's line is, and why each absent part is absent. */
export function TornadoNotes({ event, dossier }: { event: TornadoEvent; dossier?: Dossier }) {
  const notes = [
    describePath(event, dossier?.survey),
    ...(dossier ? listGaps(event, dossier) : []),
  ];
  return (
    <DossierSection title="About this record">
      {notes.map((note) => (
        <Text key={note} variant="detail" color="muted">
          {note}
        </Text>
      ))}
    </DossierSection>
  );
}

function describePath(event: TornadoEvent, survey: Survey | null | undefined): string {
  if (survey?.isTrackSurveyed)
    return 'The path, and any peak wind, are from the NWS Damage Assessment Toolkit.';
  if (event.path.length === 1)
    return 'Only the touchdown point is on record, so the map shows no path.';
  return 'The map joins the recorded points with straight lines. The true path may have curved.';
}

function listGaps(event: TornadoEvent, { summary, survey, warningTimeline }: Dossier): string[] {
  const gaps: string[] = [];
  if (!summary && !survey?.episodeNarrative)
    gaps.push('We hold no written account of the weather setup.');
  if (!summary && !survey?.narrative) gaps.push('We hold no written damage survey.');
  if (event.timeMs < WARNING_ARCHIVE_START_MS) {
    gaps.push('There is no warning timeline, because the archive of warning areas starts in 2002.');
  } else if (!warningTimeline?.items.length) {
    gaps.push('We hold no warning records for this path. That doesn’t mean no warning was issued.');
  }
  return gaps;
}
