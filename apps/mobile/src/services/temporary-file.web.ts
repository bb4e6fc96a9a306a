import type { CreateTemporaryFile, FileContent } from './file-types';

export function createBrowserFile({ fileName, mimeType, bytes }: FileContent): File {
  return new File([bytes.slice()], fileName, { type: mimeType });
}

/** A browser's temporary files are object URLs. */
export function openTemporaryDirectory(): CreateTemporaryFile {
  return (content) => {
    const formPart = createBrowserFile(content);
    const uri = URL.createObjectURL(formPart);
    return Promise.resolve({ uri, formPart, deleteFile: () => URL.revokeObjectURL(uri) });
  };
}
