import { z } from 'zod';

import { BYTES_PER_MB } from './units.ts';

/** Lower case only, so that an id names one directory on any file system. */
export const shareIdSchema = z.uuid().lowercase();

/** The phone app opens `<scheme>://shares/<id>`. It equals `scheme` in app.json. */
export const SHARE_LINK_SCHEME = 'tornadoradar';
/** The web build opens `?<parameter>=<id>`. */
export const SHARE_QUERY_PARAMETER = 'share';

export type ShareKind = 'link' | 'image' | 'video';

/** The file parts of an upload, by field name. Each is served at `/shares/:shareId/<fileName>`. */
export const SHARE_PARTS = {
  bundle: { fileName: 'moment.zip', mimeType: 'application/zip', maxBytes: 6 * BYTES_PER_MB },
  image: { fileName: 'radar.png', mimeType: 'image/png', maxBytes: 6 * BYTES_PER_MB },
  video: { fileName: 'radar.mp4', mimeType: 'video/mp4', maxBytes: 20 * BYTES_PER_MB },
} as const;
export type SharePartName = keyof typeof SHARE_PARTS;
export const SHARE_PART_NAMES = Object.keys(SHARE_PARTS) as SharePartName[];

export interface ShareFiles {
  bundle: Uint8Array;
  /** Also the link preview and the video's poster. */
  image: Uint8Array;
  video?: Uint8Array;
}

export const shareUploadResponseSchema = z.object({ url: z.url() });

/** GET /shares/:shareId/details */
export const shareDetailsSchema = z.object({ title: z.string() });

export function getSharePath(shareId: string): string {
  return `/shares/${shareId}`;
}

export function getSharePartPath(shareId: string, partName: SharePartName): string {
  return `${getSharePath(shareId)}/${SHARE_PARTS[partName].fileName}`;
}
