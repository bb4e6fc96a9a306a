import { setStringAsync } from 'expo-clipboard';

import type { CreateTemporaryFile } from './file-types';
import type { SystemShare } from './system-share-service';
import { createBrowserFile } from './temporary-file.web';

async function openShareSheet(data: ShareData): Promise<void> {
  try {
    await navigator.share(data);
  } catch (error) {
    const isDismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissed) throw error;
  }
}

export function createSystemShare(createTemporaryFile: CreateTemporaryFile): SystemShare {
  const hasShareSheet = typeof navigator.canShare === 'function';
  return {
    shareLink: hasShareSheet ? (url, title) => openShareSheet({ url, title }) : undefined,
    async shareFile(content) {
      const data = { files: [createBrowserFile(content)] };
      if (hasShareSheet && navigator.canShare(data)) return openShareSheet(data);

      const file = await createTemporaryFile(content);
      Object.assign(document.createElement('a'), {
        href: file.uri,
        download: content.fileName,
      }).click();
      file.deleteFile();
    },
    async copyText(text) {
      if (!(await setStringAsync(text))) throw new Error('The browser refused clipboard access');
    },
  };
}
