import { createWriteStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MultipartFile } from '@fastify/multipart';
import { FormatError } from '@tornado/model/problem';
import { MAX_TITLE_LENGTH, momentTextSchema } from '@tornado/model/saved-moment';
import { decodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { SHARE_PART_NAMES, SHARE_PARTS, type SharePartName } from '@tornado/model/share-api';
import { MS_PER_MINUTE } from '@tornado/model/units';
import type { FastifyRequest } from 'fastify';
import { fileTypeFromFile } from 'file-type';

import { ApiError } from '../http/api-error.ts';
import type { Share } from './share-store.ts';

const UPLOAD_TIMEOUT_MS = 10 * MS_PER_MINUTE;
const MAX_FIELD_BYTES = 8192;
/** Every part at its limit, and as much again as the title's for the multipart headers. */
const MAX_BODY_BYTES = Object.values(SHARE_PARTS).reduce(
  (sum, { maxBytes }) => sum + maxBytes,
  2 * MAX_FIELD_BYTES,
);
const MULTIPART_LIMITS = {
  fields: 1,
  fieldSize: MAX_FIELD_BYTES,
  files: SHARE_PART_NAMES.length,
  fileSize: MAX_BODY_BYTES,
};

function createInvalidUploadError(message: string, cause?: unknown): ApiError {
  return new ApiError(400, { code: 'invalid-request', message }, { cause });
}

function assertSize(name: string, sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new ApiError(413, { code: 'too-large', message: `${name} exceeds ${maxBytes} bytes` });
  }
}

/** Streams the request's files into `directoryPath`, validates them, and describes the share. */
export async function receiveUpload(
  request: FastifyRequest,
  directoryPath: string,
): Promise<Omit<Share, 'id' | 'installKey'>> {
  assertSize('The request body', Number(request.headers['content-length']), MAX_BODY_BYTES);
  const { titleField, sizesByPart } = await receiveParts(request, directoryPath);

  const title = momentTextSchema.shape.title.safeParse(titleField).data;
  if (!title)
    throw createInvalidUploadError(`Field title must have 1 to ${MAX_TITLE_LENGTH} characters`);
  if (!sizesByPart.has('bundle') || !sizesByPart.has('image')) {
    throw createInvalidUploadError('Parts bundle and image are required');
  }
  for (const partName of sizesByPart.keys()) await assertContentType(directoryPath, partName);

  const view = await readBundleView(directoryPath);
  return {
    title,
    siteId: view.siteId,
    sweepTime: new Date(view.frameTimeMs),
    hasVideo: sizesByPart.has('video'),
    sizeBytes: [...sizesByPart.values()].reduce((sum, sizeBytes) => sum + sizeBytes),
  };
}

async function receiveParts(request: FastifyRequest, directoryPath: string) {
  const sizesByPart = new Map<SharePartName, number>();
  let titleField: unknown;
  const timer = setTimeout(() => request.raw.destroy(), UPLOAD_TIMEOUT_MS);
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'field') {
        if (part.fieldname === 'title') titleField = part.value;
        continue;
      }
      const partName = SHARE_PART_NAMES.find((name) => name === part.fieldname);
      if (!partName || sizesByPart.has(partName)) {
        throw createInvalidUploadError(
          `File parts must be ${SHARE_PART_NAMES.join(', ')}, at most once each`,
        );
      }
      sizesByPart.set(partName, await writePart(part, partName, directoryPath));
    }
  } catch (error) {
    // Clients read the response only after they have sent the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
    const isDiskError = error instanceof Error && 'syscall' in error;
    if (error instanceof ApiError || isDiskError) throw error;
    throw createInvalidUploadError('The multipart body is malformed or incomplete', error);
  } finally {
    clearTimeout(timer);
  }
  return { titleField, sizesByPart };
}

/** Returns the file's size. The name and type that the client declares are ignored. */
async function writePart(
  { file }: MultipartFile,
  partName: SharePartName,
  directoryPath: string,
): Promise<number> {
  const { fileName, maxBytes } = SHARE_PARTS[partName];
  let sizeBytes = 0;
  async function* limitSize(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      assertSize(`Part ${partName}`, sizeBytes, maxBytes);
      yield chunk;
    }
  }
  await pipeline(
    limitSize(file),
    createWriteStream(path.join(directoryPath, fileName), { flush: true }),
  );
  return sizeBytes;
}

async function assertContentType(directoryPath: string, partName: SharePartName): Promise<void> {
  const { fileName, mimeType } = SHARE_PARTS[partName];
  const detectedType = await fileTypeFromFile(path.join(directoryPath, fileName)).catch(
    () => undefined,
  );
  if (detectedType?.mime !== mimeType) {
    throw new ApiError(415, {
      code: 'unsupported-media',
      message: `Part ${partName} must contain ${mimeType}`,
    });
  }
}

async function readBundleView(directoryPath: string) {
  try {
    return decodeMomentBundle(await readFile(path.join(directoryPath, SHARE_PARTS.bundle.fileName)))
      .view;
  } catch (error) {
    throw error instanceof FormatError ? createInvalidUploadError(error.message, error) : error;
  }
}
