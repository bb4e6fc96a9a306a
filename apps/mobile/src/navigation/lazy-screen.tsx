import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import { Button } from '../ui/button';
import { StateView } from '../ui/state-view';

/**
 * Loads a screen's module when the screen is first opened: a separate download on the web, and
 * deferred evaluation on phones. Unlike `React.lazy`, it can retry a failed download.
 */
export function createLazyScreen<Name extends string, Props extends object = object>(
  exportName: Name,
  importModule: () => Promise<Record<NoInfer<Name>, (props: never) => unknown>>,
): ComponentType<Props> {
  return function LazyScreen(props) {
    const navigation = useNavigation();
    const { data, isPending, refetch } = useQuery({
      queryKey: ['screen-module', exportName],
      queryFn: async () => ({ Screen: (await importModule())[exportName] as ComponentType<Props> }),
      staleTime: 'static',
      gcTime: Infinity,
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
  };
}
