import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { CreateTemporaryFile } from './file-types';
import type { SystemShare } from './system-share-service';

export function createSystemShare(createTemporaryFile: CreateTemporaryFile): SystemShare {
  return {
    async shareLink(url, title) {
      // Android ignores `url`.
      await Share.share(Platform.OS === 'ios' ? { url } : { title, message: url }, {
        subject: title,
      });
    },
    async shareFile(content) {
      // The receiving app may read the file after the sheet closes, so it stays until the next launch.
      const { uri } = await createTemporaryFile(content);
      await shareAsync(uri, { mimeType: content.mimeType });
    },
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
