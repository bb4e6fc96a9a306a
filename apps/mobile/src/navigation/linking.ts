import type { LinkingOptions } from '@react-navigation/native';
import { getSharePath, SHARE_LINK_SCHEME } from '@tornado/model/share-api';

import type { RootStackParamList } from './routes';

/** Opens share links. The system hands over only the HTTPS links of the app's own host. */
export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: [`${SHARE_LINK_SCHEME}://`, 'https://*'],
  config: { initialRouteName: 'Tabs', screens: { SharedMoment: getSharePath(':shareId') } },
};
