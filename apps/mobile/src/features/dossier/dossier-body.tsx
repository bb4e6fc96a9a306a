import type { UseQueryResult } from '@tanstack/react-query';
import type { Dossier } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../services/use-device-status';
import { Banner } from '../../ui/banner';
import { Text } from '../../ui/text';
import { MAX_FONT_SCALE, SPACING } from '../../ui/tokens';
import type { Catalogue } from '../archive/catalogue-store';
import { EventRow } from '../archive/event-row';
import { RatingBadge } from '../archive/rating-badge';
import { EventBalloonSection } from '../sounding/event-balloon-section';
import { describeEvent } from './describe-event';
import { DossierSection } from './dossier-section';
import { formatEventSubtitle, type EventFormat } from './event-format';
import { FigureRow } from './figure-row';
import { GustCard } from './gust-card';
import { LandfallCard } from './landfall-card';
import { ObservationsSection } from './observations-section';
import { Passage } from './passage';
import { RatingChart } from './rating-chart';
import { RelatedEvents } from './related-events';
import { TornadoNotes, TornadoSections } from './tornado-sections';
import { WindChart } from './wind-chart';

/** A longer name takes the smaller title size. */
const MAX_DISPLAY_NAME_LENGTH = 18;

interface DossierBodyProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  dossierQuery: UseQueryResult<Dossier>;
  format: EventFormat;
}

export function DossierBody({ event, catalogue, dossierQuery, format }: DossierBodyProps) {
  const dossier = dossierQuery.data;
  const description = describeEvent(event, dossier?.survey ?? null, format);
  const outbreak = event.type === 'tornado' && catalogue.findEvent(event.outbreakId);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={event.name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {event.name}
          </Text>
          <Text variant="detail" color="muted">
            {formatEventSubtitle(event, format)}
          </Text>
        </View>
        <RatingBadge event={event} isLarge />
      </View>
      <FigureRow figures={description.figures} />
      <DossierStatus query={dossierQuery} />

      {event.type === 'tornado' && dossier && (
        <TornadoSections event={event} dossier={dossier} format={format} />
      )}
      {event.type === 'outbreak' && <RatingChart event={event} />}
      {event.type === 'hurricane' && <LandfallCard event={event} format={format} />}
      {event.type === 'hurricane' && <WindChart event={event} format={format} />}
      {event.type === 'derecho' && <GustCard event={event} format={format} />}
      <DossierSection title="On record">
        <Passage text={description.text} source={description.source} />
      </DossierSection>
      {event.type !== 'tornado' && <EventBalloonSection eventId={event.id} />}
      <ObservationsSection event={event} format={format} />
      <RelatedEvents event={event} catalogue={catalogue} format={format} />
      {outbreak && (
        <DossierSection title="Part of an outbreak">
          <EventRow event={outbreak} catalogue={catalogue} hasDivider={false} />
        </DossierSection>
      )}
      {event.type === 'tornado' && <TornadoNotes event={event} dossier={dossier} />}
    </>
  );
}

function DossierStatus({ query }: { query: UseQueryResult<Dossier> }) {
  const isOnline = useIsOnline();
  if (query.data) return null;
  if (query.isFetching)
    return (
      <Text role="status" variant="detail" color="muted">
        Loading the survey and warnings…
      </Text>
    );
  if (!query.isError) return null;
  if (!isOnline)
    return (
      <Banner icon={WifiOff} message="The survey and warnings will load when you’re back online." />
    );
  return (
    <Banner
      message="The survey and warnings didn’t load."
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
