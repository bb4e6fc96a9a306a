import type { NavigatorScreenParams } from '@react-navigation/native';
import type { WarningLink } from '@tornado/model/places';
import type { BuiltInProduct } from '@tornado/model/product';
import type { RadarView } from '@tornado/model/radar-view';
import type { Tier } from '@tornado/model/tiers';

export type TabParamList = {
  Radar: { warningLink?: WarningLink } | undefined;
  Environment: undefined;
  Archive: undefined;
  Library: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** An event opens at its worst moment, and a view at its own site and time. */
  Player: { eventId: string } | { view: RadarView };
  Dossier: { eventId: string };
  DateAndSite: undefined;
  Moment: { momentId: string };
  SharedMoment: { shareId: string };
  /** Without `timeMs`, the sounding is the current one. */
  Sounding: { lat: number; lon: number; timeMs?: number };
  Colors: undefined;
  /** Without `tableId`, it starts a new table from the one that `product` uses. */
  ColorEditor: { product: BuiltInProduct; tableId?: string };
  ColorImport: undefined;
  /** Without `productId`, the editor starts a new product. */
  Forge: { productId?: string } | undefined;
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
