import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { decodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import {
  getSharePartPath,
  getSharePath,
  shareDetailsSchema,
  shareIdSchema,
} from '@tornado/model/share-api';

import type { RootStackParamList } from '../../navigation/routes';
import { ApiError, NetworkError, type ApiClient } from '../../services/api-client';
import { describeFailure } from '../../services/describe-failure';
import { useServices } from '../../services/services';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import { BundleViewer } from '../library/bundle-viewer';

async function fetchSharedMoment(api: ApiClient, shareId: string, signal: AbortSignal) {
  const options = { signal, isAnonymous: true };
  const [{ title }, bytes] = await Promise.all([
    api.requestJson(`${getSharePath(shareId)}/details`, shareDetailsSchema, options),
    api.requestBytes(getSharePartPath(shareId, 'bundle'), options),
  ]);
  return { title, bundle: decodeMomentBundle(bytes) };
}

/** Where a share link opens. */
export function SharedMomentScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'SharedMoment'>) {
  const { shareId } = route.params;
  const { api } = useServices();
  const isValidId = shareIdSchema.safeParse(shareId).success;
  const { data, error, refetch } = useQuery({
    queryKey: ['shared-moment', shareId],
    queryFn: ({ signal }) => fetchSharedMoment(api, shareId, signal),
    enabled: isValidId,
    staleTime: Infinity,
    gcTime: 0,
  });
  if (data) return <BundleViewer id={shareId} isSaved={false} {...data} />;

  const renderState = () => {
    if (!isValidId || (error instanceof ApiError && error.status === 404)) {
      const message = 'It was deleted, or the link is incomplete.';
      return (
        <StateView state="empty" title="This share is no longer available" message={message} />
      );
    }
    if (!error) return <StateView state="loading" title="Opening" />;
    return (
      <StateView
        state={error instanceof NetworkError ? 'offline' : 'error'}
        title="This share didn’t load"
        message={describeFailure(error)}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  };
  return (
    <Page title="Shared radar" onBack={() => navigation.goBack()}>
      {renderState()}
    </Page>
  );
}
