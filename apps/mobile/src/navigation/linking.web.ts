import type { LinkingOptions } from '@react-navigation/native';
import { SHARE_QUERY_PARAMETER } from '@tornado/model/share-api';

import type { RootStackParamList } from './routes';

/** Gives each screen an entry in the browser's history. The path stays, so any host can serve it. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [],
  getPathFromState({ routes }) {
    const params = routes.at(-1)?.params;
    const query =
      params && 'shareId' in params
        ? `?${SHARE_QUERY_PARAMETER}=${encodeURIComponent(String(params.shareId))}`
        : '';
    return window.location.pathname + query;
  },
  getStateFromPath(path) {
    const shareId = new URL(path, window.location.origin).searchParams.get(SHARE_QUERY_PARAMETER);
    if (!shareId) return undefined;
    return { routes: [{ name: 'Tabs' }, { name: 'SharedMoment', params: { shareId } }] };
  },
};
