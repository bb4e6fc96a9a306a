import type { HistoricEvent } from '@tornado/model/historic-event';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import type { Catalogue } from '../archive/catalogue-store';
import { EventRow } from '../archive/event-row';
import { DossierSection } from './dossier-section';

const FOLDED_ROW_COUNT = 5;

interface EventListSectionProps {
  title: string;
  footnote: string;
  events: HistoricEvent[];
  catalogue: Catalogue;
}

/** Hidden when `events` is empty. */
export function EventListSection({ events, catalogue, ...sectionProps }: EventListSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (events.length === 0) return null;
  const shownEvents = isExpanded ? events : events.slice(0, FOLDED_ROW_COUNT);
  return (
    <DossierSection {...sectionProps}>
      <View>
        {shownEvents.map((event, index) => (
          <EventRow key={event.id} event={event} catalogue={catalogue} hasDivider={index > 0} />
        ))}
      </View>
      {shownEvents.length < events.length && (
        <Button
          isCompact
          variant="secondary"
          label={`Show all ${events.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DossierSection>
  );
}
