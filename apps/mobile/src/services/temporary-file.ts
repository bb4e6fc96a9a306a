import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { CreateTemporaryFile } from './file-types';

/** Creates files in the app's cache, and first deletes those that an earlier run left there. */
export function openTemporaryDirectory(): CreateTemporaryFile {
  const rootDirectory = new Directory(Paths.cache, 'exports');
  if (rootDirectory.exists) rootDirectory.delete();

  return async ({ fileName, mimeType, bytes }) => {
    const directory = new Directory(rootDirectory, randomUUID());
    directory.create({ intermediates: true });
    const file = new File(directory, fileName);
    await file.write(bytes);
    return {
      uri: file.uri,
      // React Native reads a part of this shape from disk.
      formPart: { uri: file.uri, name: fileName, type: mimeType } as unknown as Blob,
      deleteFile: () => directory.delete(),
    };
  };
}
