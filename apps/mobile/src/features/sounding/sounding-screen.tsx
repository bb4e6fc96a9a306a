import { useNavigation, type RouteProp } from '@react-navigation/native';
import type { SoundingRequest } from '@tornado/model/sounding';

import type { RootStackParamList } from '../../navigation/routes';
import { ApiError, NetworkError } from '../../services/api-client';
import { describeFailure } from '../../services/describe-failure';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import { LockedState } from '../paywall/locked-state';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { useFormat } from '../settings/use-format';
import { FactCardButton } from '../share/fact-card-button';
import { createSoundingCard } from './sounding-card';
import { SoundingDetails } from './sounding-details';
import { describeSource, formatPosition, formatSoundingTitles } from './source-text';
import { useChartTheme } from './use-chart-picture';
import { useSounding } from './use-sounding';

export function SoundingScreen({ route }: { route: RouteProp<RootStackParamList, 'Sounding'> }) {
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  if (useFeatureGate('soundings').isUnlocked)
    return <SoundingPage request={route.params} onBack={goBack} />;
  return (
    <Page title="Sounding" onBack={goBack}>
      <LockedState feature="soundings" />
    </Page>
  );
}

function SoundingPage({ request, onBack }: { request: SoundingRequest; onBack: () => void }) {
  const { clock } = useServices();
  const chartTheme = useChartTheme();
  const { data: sounding, error, refetch } = useSounding(request);
  const format = useFormat(sounding?.timeZone, { isHistoric: request.timeMs !== undefined });

  if (!sounding) {
    return (
      <Page title="Sounding" subtitle={formatPosition(request)} onBack={onBack}>
        <SoundingStatus error={error} onRetry={() => void refetch()} />
      </Page>
    );
  }
  const sourceText = describeSource(sounding, request.timeMs ?? clock.getTimeMs(), format);
  return (
    <Page
      {...formatSoundingTitles(sounding, format)}
      trailing={
        <FactCardButton
          sheetTitle="Share this sounding"
          fileName="sounding.png"
          createCard={() => createSoundingCard(sounding, format, chartTheme)}
        />
      }
      onBack={onBack}
    >
      <SoundingDetails sounding={sounding} sourceText={sourceText} />
    </Page>
  );
}

function SoundingStatus({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const isOnline = useIsOnline();
  const retryAction = { label: 'Try again', onPress: onRetry };
  if (!isOnline || error instanceof NetworkError) {
    return (
      <StateView
        state="offline"
        title="Soundings need a connection"
        message="Check your connection, then try again."
        action={retryAction}
      />
    );
  }
  if (!error) {
    return (
      <StateView
        state="loading"
        title="Loading the sounding"
        message="The first one for an hour can take a few seconds."
      />
    );
  }
  if (error instanceof ApiError && error.code === 'not-found') {
    return (
      <StateView
        state="empty"
        title="No sounding for this place and time"
        message="The model doesn’t cover it, and no complete weather balloon flight is on record nearby. Go back and try another place."
      />
    );
  }
  return (
    <StateView
      state="error"
      title="The sounding didn’t load"
      message={describeFailure(error)}
      action={retryAction}
    />
  );
}
