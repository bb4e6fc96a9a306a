import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';

/** Takes the player's place while it has nothing to show. */
export function PlayerPage({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  return (
    <Page title="Archive Player" isScrollable={false} onBack={() => navigation.goBack()}>
      {children}
    </Page>
  );
}

export function OfflineState() {
  return (
    <StateView
      state="offline"
      title="The Archive Player needs a connection"
      message="It will continue when you’re back online."
    />
  );
}
