// Everything needed to draw one moment without a server, as a ZIP archive: `moment.json`, the
// patch of each entry in its `patchProducts` as `<index>.patch`, and each lightning block as
// `<index>.lightning`. The library and links both hold it.
import { strFromU8, strToU8, zipSync } from 'fflate';
import { z } from 'zod';

import { MAX_TIME_MS } from './clock.ts';
import { unzipWithLimits } from './decompress.ts';
import { decodeLightningBlock, encodeLightningBlock, type LightningBlock } from './lightning.ts';
import { decodePatch, encodePatch, type Patch } from './patch.ts';
import { FormatError } from './problem.ts';
import { sweepProductSchema, type SweepProduct } from './product.ts';
import { scanDetailSchema } from './radar-api.ts';
import { radarViewSchema } from './radar-view.ts';
import { findSite } from './sites.ts';
import { mapReportSchema } from './storm-report.ts';
import { BYTES_PER_MB } from './units.ts';

/** Four full sweeps take about 5 MB. */
const MAX_UNCOMPRESSED_BYTES = 16 * BYTES_PER_MB;
/** MAX_REPORT_COUNT reports take about 1 MB. Parsed JSON can need 50 times its size. */
const MAX_MANIFEST_BYTES = 4 * BYTES_PER_MB;
const MAX_PATCH_COUNT = 8;
/** The ten minutes of flashes on the map overlap up to three blocks. */
const MAX_LIGHTNING_BLOCK_COUNT = 3;
const MAX_ENTRY_COUNT = 1 + MAX_PATCH_COUNT + MAX_LIGHTNING_BLOCK_COUNT;
/** More than the whole country reports on its worst day. */
const MAX_REPORT_COUNT = 5000;
const MANIFEST_NAME = 'moment.json';
/** Higher levels save little on radar data and take several times longer on a phone. */
const COMPRESSION_LEVEL = 1;

const timeSchema = z.number().min(0).max(MAX_TIME_MS);
const colorSchema = z.string().max(32);
const lengthSchema = z.number().min(0).max(100);

const shapeSchema = z.object({
  coordinates: z
    .array(z.array(z.array(z.number()).min(2, { abort: true }).readonly()).readonly())
    .readonly(),
  fillColor: colorSchema.optional(),
  strokes: z
    .array(
      z.object({
        color: colorSchema,
        width: lengthSchema,
        dash: z
          .tuple([lengthSchema, lengthSchema.min(1)])
          .readonly()
          .optional(),
      }),
    )
    .readonly()
    .optional(),
});

export const momentViewSchema = radarViewSchema.extend({ frameTimeMs: timeSchema });

const manifestSchema = z.object({
  view: momentViewSchema.refine(({ siteId }) => findSite(siteId) !== undefined, 'Unknown siteId'),
  /** Lists only the cut and the products that the bundle holds. */
  scan: scanDetailSchema,
  /** Responses of the scan's analysis routes, by the last segment of their path. */
  analyses: z.record(z.string(), z.unknown()),
  /** Warning outlines, outlook areas and the storm's track, as the map drew them. */
  overlays: z.array(
    z.object({
      level: z.enum(['belowRadar', 'belowLabels', 'aboveLabels']).optional(),
      shapes: z.array(shapeSchema),
    }),
  ),
  reports: z
    .array(mapReportSchema.extend({ timeMs: timeSchema }))
    .max(MAX_REPORT_COUNT)
    .optional(),
  /** Absent if the map showed no flash. The newest live sweep has a later `mapTimeMs` than its own. */
  lightning: z
    .object({
      mapTimeMs: timeSchema,
      isComplete: z.boolean(),
      blockCount: z.int().min(0).max(MAX_LIGHTNING_BLOCK_COUNT),
    })
    .optional(),
  patchProducts: z.array(sweepProductSchema).min(1).max(MAX_PATCH_COUNT),
});

export interface MomentBundle extends Omit<
  z.infer<typeof manifestSchema>,
  'lightning' | 'patchProducts'
> {
  lightning?: { mapTimeMs: number; isComplete: boolean; blocks: LightningBlock[] };
  /** Bottom to top for each product: its full sweep, or an overview and a window. */
  patches: { product: SweepProduct; patch: Patch }[];
}

/** Throws on a manifest that `decodeMomentBundle` would refuse, so that none is ever stored. */
export function encodeMomentBundle({ patches, lightning, ...fields }: MomentBundle): Uint8Array {
  const patchProducts = patches.map(({ product }) => product);
  const manifest = manifestSchema.parse({
    ...fields,
    patchProducts,
    lightning: lightning && { ...lightning, blockCount: lightning.blocks.length },
  });
  const site = findSite(manifest.view.siteId)!;
  const blocks = lightning?.blocks ?? [];
  return zipSync(
    {
      [MANIFEST_NAME]: checkManifestSize(strToU8(JSON.stringify(manifest))),
      ...Object.fromEntries(
        patches.map(({ patch }, index) => [`${index}.patch`, encodePatch(patch)]),
      ),
      ...Object.fromEntries(
        blocks.map((block, index) => [`${index}.lightning`, encodeLightningBlock(block, site)]),
      ),
    },
    { level: COMPRESSION_LEVEL },
  );
}

/** Throws FormatError on invalid input. */
export function decodeMomentBundle(bytes: Uint8Array): MomentBundle {
  try {
    const entries = unzipWithLimits(bytes, {
      maxBytes: MAX_UNCOMPRESSED_BYTES,
      maxEntryCount: MAX_ENTRY_COUNT,
    });
    const getEntry = (name: string) => entries.get(name) ?? new Uint8Array();
    const json: unknown = JSON.parse(strFromU8(checkManifestSize(getEntry(MANIFEST_NAME))));
    // `validate` stops at the first issue; `parse` would build one for each of millions of elements.
    if (!z.validate(manifestSchema, json)) throw new Error(`Invalid ${MANIFEST_NAME}`);
    const { patchProducts, lightning, ...manifest } = manifestSchema.parse(json);
    const patches = patchProducts.map((product, index) => ({
      product,
      patch: decodePatch(getEntry(`${index}.patch`)),
    }));
    if (!lightning) return { ...manifest, patches };

    const { blockCount, ...lightningFields } = lightning;
    const blocks = Array.from({ length: blockCount }, (_, index) =>
      decodeLightningBlock(getEntry(`${index}.lightning`)),
    );
    return { ...manifest, patches, lightning: { ...lightningFields, blocks } };
  } catch (cause) {
    throw new FormatError(`Invalid moment bundle of ${bytes.length} bytes`, { cause });
  }
}

function checkManifestSize(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= MAX_MANIFEST_BYTES) return bytes;
  throw new FormatError(
    `${MANIFEST_NAME} has ${bytes.length} bytes; the limit is ${MAX_MANIFEST_BYTES}`,
  );
}
