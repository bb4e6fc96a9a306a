import type { NavigatorScreenParams } from '@react-navigation/native';
import type { WarningLink } from '@tornado/model/places';
import type { Tier } from '@tornado/model/tiers';

export type TabParamList = {
  Radar: { warningLink?: WarningLink } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Credits: undefined;
  Paywall: { tier: Tier };
  SignIn: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
