import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Gives each screen an entry in the browser's history. The address stays, so any host can serve it. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [],
  getPathFromState: () => window.location.pathname,
  getStateFromPath: () => undefined,
};
