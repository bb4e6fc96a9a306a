import { useQuery } from '@tanstack/react-query';
import { getDossierFeature } from '@tornado/model/dossier';
import {
  eventBalloonResponseSchema,
  getEventBalloonPath,
  type EventBalloon,
} from '@tornado/model/sounding';
import { MS_PER_MINUTE } from '@tornado/model/units';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { DossierSection } from '../dossier/dossier-section';
import { LockBadge } from '../paywall/lock-badge';
import { useFormat } from '../settings/use-format';
import { IngredientValue } from './ingredient-value';
import { listIndexFigures } from './ingredients';
import { describeSource } from './source-text';
import { useOpenSounding } from './use-open-sounding';

/** The measured part of a dossier's setup. */
export function EventBalloonSection({ eventId }: { eventId: string }) {
  const { api } = useServices();
  const { data, status } = useQuery({
    queryKey: ['event-balloon', eventId],
    queryFn: ({ signal }) =>
      api.requestJson(getEventBalloonPath(eventId), eventBalloonResponseSchema, {
        signal,
        isAnonymous: getDossierFeature(eventId) === 'featuredStorms',
      }),
    staleTime: MS_PER_MINUTE,
  });
  const absenceText = {
    pending: 'Looking for a weather balloon…',
    error: 'The weather balloon’s figures couldn’t be loaded.',
    success: 'These are computed from a nearby weather balloon’s full readings, and we hold none.',
  }[status];

  return (
    <DossierSection title="Ingredients">
      {data?.balloon ? (
        <BalloonFigures balloon={data.balloon} />
      ) : (
        <Text variant="detail" color="muted">
          {absenceText}
        </Text>
      )}
    </DossierSection>
  );
}

function BalloonFigures({ balloon }: { balloon: EventBalloon }) {
  const format = useFormat();
  const openSounding = useOpenSounding();
  const { focus } = balloon;
  return (
    <>
      <View style={styles.grid}>
        {listIndexFigures(balloon, format).map(({ label, value, unit }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <IngredientValue variant="bodyStrong" value={value} unit={unit} />
          </View>
        ))}
      </View>
      <Text variant="detail" color="muted">
        {describeSource(balloon, focus.timeMs, format)} The air at the storm may have differed.
        Source: Iowa Environmental Mesonet.
      </Text>
      <Chip
        label="Open the sounding"
        icon={Wind}
        trailing={<LockBadge feature="soundings" />}
        disabled={!openSounding}
        style={styles.chip}
        onPress={() => openSounding?.(focus, focus.timeMs)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  figure: { minWidth: '25%', paddingRight: SPACING.xxs },
  chip: { alignSelf: 'flex-start' },
});
