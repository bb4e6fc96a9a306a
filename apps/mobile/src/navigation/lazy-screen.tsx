import { useNavigation } from '@react-navigation/native';
import { queryOptions, useQuery, type QueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import { Button } from '../ui/button';
import { StateView } from '../ui/state-view';

type LazyScreen<Props> = ComponentType<Props> & {
  /** Loads the module ahead of its first use. It never rejects. */
  prefetchModule: (queryClient: QueryClient) => Promise<void>;
};

/**
 * Loads a screen's module when the screen is first opened: a separate download on the web, and
 * deferred evaluation on phones. Unlike `React.lazy`, it can retry a failed download.
 */
export function createLazyScreen<Name extends string, Props extends object = object>(
  exportName: Name,
  importModule: () => Promise<Record<NoInfer<Name>, (props: never) => unknown>>,
): LazyScreen<Props> {
  const moduleQuery = queryOptions({
    queryKey: ['screen-module', exportName],
    queryFn: async () => ({ Screen: (await importModule())[exportName] as ComponentType<Props> }),
    staleTime: 'static',
    gcTime: Infinity,
  });

  function LazyScreen(props: Props) {
    const navigation = useNavigation();
    const { data, isPending, refetch } = useQuery({
      ...moduleQuery,
      // Anything but a failed download is a defect, which the error boundary reports.
      throwOnError: (error) => error.name !== 'AsyncRequireError',
    });

    if (data) return <data.Screen {...props} />;
    if (isPending) return <StateView state="loading" title="Loading" />;
    return (
      <>
        <StateView
          state="offline"
          title="This screen didn’t load"
          message="Check your connection, then try again."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
        {navigation.canGoBack() && (
          <Button label="Back" variant="plain" onPress={() => navigation.goBack()} />
        )}
      </>
    );
  }

  LazyScreen.prefetchModule = (queryClient: QueryClient) => queryClient.prefetchQuery(moduleQuery);
  return LazyScreen;
}
