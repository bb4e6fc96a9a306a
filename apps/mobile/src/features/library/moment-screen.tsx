import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { decodeMomentBundle } from '@tornado/model/saved-moment-bundle';

import type { RootStackParamList } from '../../navigation/routes';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import { BundleViewer } from './bundle-viewer';
import { useMoments, useMomentStore } from './use-moments';

export function MomentScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParamList, 'Moment'>) {
  const { momentId } = route.params;
  const store = useMomentStore();
  const title = useMoments().data?.find(({ id }) => id === momentId)?.title ?? 'Saved moment';
  const {
    data: bundle,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['moment-bundle', momentId],
    queryFn: async () => decodeMomentBundle(await store.getBundle(momentId)),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (bundle) return <BundleViewer id={momentId} isSaved title={title} bundle={bundle} />;
  return (
    <Page title={title} onBack={() => navigation.goBack()}>
      {isError ? (
        <StateView
          state="error"
          title="This moment didn’t open"
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      ) : (
        <StateView state="loading" title="Opening" />
      )}
    </Page>
  );
}
