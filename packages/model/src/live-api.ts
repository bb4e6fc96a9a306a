// The WebSocket protocol of live radar. Text messages are JSON, and binary messages are wedges.
import { z } from 'zod';

import { inflateWithLimit } from './decompress.ts';
import { patchRegionNameSchema } from './patch-window.ts';
import { decodePatch, type Patch } from './patch.ts';
import { FormatError } from './problem.ts';
import { patchProductSchema } from './product.ts';
import { scanDetailSchema } from './radar-api.ts';
import { siteIdSchema } from './site.ts';
import { BYTES_PER_MB } from './units.ts';

export const LIVE_SOCKET_PATH = '/live';
/** The server sends a message at least this often, since an app cannot observe WebSocket pings. */
export const SOCKET_HEARTBEAT_INTERVAL_MS = 15_000;

const MAX_SUBSCRIBED_PRODUCTS = 4;
/** A whole sweep has at most 1.5 MB of gates. */
const MAX_WEDGE_PATCH_BYTES = 4 * BYTES_PER_MB;
const LINE_FEED = 0x0a;

/** The only message that a client sends. Each one replaces the one before it. */
export const subscriptionSchema = z.object({
  siteId: siteIdSchema,
  /** Absent while the client shows no live sweep. */
  wedges: z
    .object({
      products: z.array(patchProductSchema).max(MAX_SUBSCRIBED_PRODUCTS),
      tiltDeg: z.number().min(-2).max(90),
      region: patchRegionNameSchema,
    })
    .optional(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const liveMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('warnings-changed') }),
  z.object({ type: z.literal('scan'), siteId: siteIdSchema, detail: scanDetailSchema }),
]);
export type LiveMessage = z.infer<typeof liveMessageSchema>;

const wedgeHeaderSchema = z.object({
  siteId: siteIdSchema,
  product: patchProductSchema,
  tiltDeg: z.number(),
});
export type WedgeHeader = z.infer<typeof wedgeHeaderSchema>;

/** The radials of one chunk. All wedges of one sweep, product and region have the same gates. */
export interface Wedge extends WedgeHeader {
  patch: Patch;
}

/**
 * Layout: the header as one line of JSON, then an encoded patch as raw DEFLATE data. WebSocket's
 * own compression would run once for each client instead of once for all.
 */
export function encodeWedge(header: WedgeHeader, deflatedPatch: Uint8Array): Uint8Array {
  const headerBytes = new TextEncoder().encode(`${JSON.stringify(header)}\n`);
  const bytes = new Uint8Array(headerBytes.length + deflatedPatch.length);
  bytes.set(headerBytes);
  bytes.set(deflatedPatch, headerBytes.length);
  return bytes;
}

/** Throws FormatError on invalid input. */
export function decodeWedge(bytes: Uint8Array): Wedge {
  const headerLength = bytes.indexOf(LINE_FEED);
  try {
    const json = new TextDecoder().decode(bytes.subarray(0, headerLength));
    return {
      ...wedgeHeaderSchema.parse(JSON.parse(json)),
      patch: decodePatch(inflateWithLimit(bytes.subarray(headerLength + 1), MAX_WEDGE_PATCH_BYTES)),
    };
  } catch (cause) {
    throw new FormatError(`Invalid wedge of ${bytes.length} bytes`, { cause });
  }
}
