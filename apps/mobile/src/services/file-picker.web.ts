import { getDocumentAsync } from 'expo-document-picker';

import type { PickFile } from './file-types';

export const pickFile: PickFile = async () => {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  const file = asset?.file;
  if (!file) return undefined;
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    releaseFile: () => URL.revokeObjectURL(asset.uri),
  };
};
