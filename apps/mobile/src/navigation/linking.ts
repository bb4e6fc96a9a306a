import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Phones have no browser history. */
export const LINKING: LinkingOptions<RootStackParamList> = { enabled: false, prefixes: [] };
