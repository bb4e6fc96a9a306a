import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { getDossierFeature } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';

import type { RootStackParamList } from '../../navigation/routes';
import { getRefusedFeature } from '../../services/tier-refusal';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import type { Catalogue } from '../archive/catalogue-store';
import { useCatalogue } from '../archive/use-catalogue';
import { LockedState } from '../paywall/locked-state';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { DossierView } from './dossier-view';
import { useDossier } from './use-dossier';

export function DossierScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Dossier'>) {
  const catalogue = useCatalogue();
  const event = catalogue?.findEvent(route.params.eventId);
  if (catalogue && event)
    return <GatedDossier key={event.id} event={event} catalogue={catalogue} />;
  return (
    <Page title="Dossier" onBack={() => navigation.goBack()}>
      {catalogue ? (
        <StateView
          state="empty"
          title="This storm isn’t in the archive"
          message="Go back and search for it by town or year."
        />
      ) : (
        <StateView state="loading" title="Loading" />
      )}
    </Page>
  );
}

function GatedDossier({ event, catalogue }: { event: HistoricEvent; catalogue: Catalogue }) {
  const navigation = useNavigation();
  const feature = getDossierFeature(event.id);
  const { isUnlocked } = useFeatureGate(feature);
  const dossierQuery = useDossier(event, isUnlocked);
  if (isUnlocked && !getRefusedFeature(dossierQuery.error)) {
    return <DossierView event={event} catalogue={catalogue} dossierQuery={dossierQuery} />;
  }
  return (
    <Page title={event.name} onBack={() => navigation.goBack()}>
      <LockedState feature={feature} />
    </Page>
  );
}
