import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickFile } from './file-types';

export const pickFile: PickFile = async () => {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return {
    fileName: asset.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    releaseFile: () => file.delete(),
  };
};
