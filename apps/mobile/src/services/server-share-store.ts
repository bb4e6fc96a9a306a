import { apiErrorSchema } from '@tornado/model/api-error';
import {
  getSharePath,
  SHARE_PART_NAMES,
  SHARE_PARTS,
  shareUploadResponseSchema,
} from '@tornado/model/share-api';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { z } from 'zod';

import { ApiError, NetworkError, parseJsonBody, type RawResponse } from './api-client';
import type { TemporaryFile } from './file-types';
import type { Services } from './services';
import type { ShareStore, ShareUpload } from './share-store';

const UPLOAD_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function postForm(
  url: string,
  headers: Record<string, string>,
  form: FormData,
  { signal, onProgress }: ShareUpload,
): Promise<RawResponse> {
  return new Promise((resolve, reject) => {
    const rejectUpload = () => reject(new NetworkError('The upload did not complete'));
    if (signal.aborted) return rejectUpload();

    const request = new XMLHttpRequest();
    request.open('POST', url);
    request.responseType = 'arraybuffer';
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({ status: request.status, bytes: new Uint8Array(request.response as ArrayBuffer) });
    request.onerror = request.ontimeout = request.onabort = rejectUpload;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

export function createServerShareStore({
  api,
  session,
  install,
  createTemporaryFile,
}: Pick<Services, 'api' | 'session' | 'install' | 'createTemporaryFile'>): ShareStore {
  async function sendUpload(shareId: string, form: FormData, upload: ShareUpload) {
    const installHeaders = await install.getHeaders();
    const url = `${api.serverUrl.replace(/\/$/, '')}/shares/${installHeaders['x-install-id']}/${shareId}`;
    const authorization = `Bearer ${await session.getAccessToken()}`;
    return postForm(url, { ...installHeaders, authorization }, form, upload);
  }

  return {
    async uploadShare(shareId, upload) {
      const temporaryFiles: TemporaryFile[] = [];
      try {
        const form = new FormData();
        form.append('title', upload.title);
        for (const partName of SHARE_PART_NAMES) {
          const bytes = upload.files[partName];
          if (!bytes) continue;
          const file = await createTemporaryFile({ ...SHARE_PARTS[partName], bytes });
          temporaryFiles.push(file);
          form.append(partName, file.formPart);
        }

        let response = await sendUpload(shareId, form, upload);
        if (response.status === 401) {
          await session.refreshSession();
          response = await sendUpload(shareId, form, upload);
        }
        if (response.status >= 400) {
          throw new ApiError(response.status, parseJsonBody(response, apiErrorSchema));
        }
        return parseJsonBody(response, shareUploadResponseSchema).url;
      } finally {
        for (const file of temporaryFiles) file.deleteFile();
      }
    },

    async deleteShare(shareId) {
      const headers = await install.getHeaders();
      await api.requestJson(getSharePath(shareId), z.void(), {
        method: 'DELETE',
        headers,
        isAnonymous: true,
      });
    },
  };
}
