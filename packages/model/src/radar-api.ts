import { z } from 'zod';

import { epochMsSchema } from './clock.ts';
import { isFormulaQuery } from './formula-api.ts';
import { patchProductSchema, type PatchProduct, type SweepProduct } from './product.ts';

/** The number of volumes in the live loop. */
export const LIVE_SCAN_COUNT = 12;

const SCAN_ID_PATTERN = /^(\d{4})(\d\d)(\d\d)_(\d\d)(\d\d)(\d\d)$/;
const isoTimeSchema = z.iso.datetime();

/** A volume's start time in UTC as `YYYYMMDD_HHMMSS`; unique within a site. */
export const scanIdSchema = z
  .string()
  .regex(SCAN_ID_PATTERN)
  .refine(
    (scanId) => isoTimeSchema.safeParse(convertScanIdToIso(scanId)).success,
    'Invalid date or time',
  );

function convertScanIdToIso(scanId: string): string {
  return scanId.replace(SCAN_ID_PATTERN, '$1-$2-$3T$4:$5:$6Z');
}

export function getScanStartTimeMs(scanId: string): number {
  return Date.parse(convertScanIdToIso(scanId));
}

/** One visit to one elevation angle: a single sweep, or the sweeps of a split cut. */
export const cutSummarySchema = z.object({
  /** The position in scan order. Cut 0 is the first pass at the lowest tilt. */
  cutIndex: z.int().nonnegative(),
  /** The nominal angle to 0.1°; equal for SAILS and MRLE repeats of one tilt. */
  tiltDeg: z.number(),
  /** The start time of the sweep behind each product that this cut has. */
  sweepTimesMs: z.partialRecord(patchProductSchema, epochMsSchema),
  /** In a saved moment: the time of each custom product that it holds, by FormulaQuery. */
  formulaTimesMs: z.record(z.string(), epochMsSchema).optional(),
});
export type CutSummary = z.infer<typeof cutSummarySchema>;

/** GET /sites/:siteId/scans/:scanId, which decodes the volume if necessary. */
export const scanDetailSchema = z.object({
  scanId: scanIdSchema,
  startTimeMs: epochMsSchema,
  /** Changes when the source file or its processing changes, so patch URLs are immutable. */
  revision: z.string(),
  vcp: z.number().nullable(),
  cuts: z.array(cutSummarySchema),
  /** Present only while the volume is being scanned. A later cut may still gain products. */
  completeCutCount: z.int().nonnegative().optional(),
  /** Parts of the source file that could not be read. */
  problems: z.array(z.object({ code: z.string(), message: z.string() })),
});
export type ScanDetail = z.infer<typeof scanDetailSchema>;

/** How many cuts, counted from the first, will never change. */
export function getCompleteCutCount(detail: ScanDetail): number {
  return detail.completeCutCount ?? detail.cuts.length;
}

export const scanSummarySchema = scanDetailSchema
  .pick({
    scanId: true,
    startTimeMs: true,
    revision: true,
  })
  .extend({
    /** Present when the server has it in memory, which saves the client a request. */
    detail: scanDetailSchema.optional(),
  });
export type ScanSummary = z.infer<typeof scanSummarySchema>;

/** GET /sites/:siteId/scans: the newest volumes, oldest first. Decodes nothing. */
export const scanListSchema = z.object({
  /** The server's clock, so that ages are right on a device whose own clock is wrong. */
  serverTimeMs: z.number(),
  scans: z.array(scanSummarySchema),
});
export type ScanList = z.infer<typeof scanListSchema>;

export interface RevisionAddress {
  siteId: string;
  scanId: string;
  revision: string;
}

export interface CutAddress extends RevisionAddress {
  cutIndex: number;
}

export interface PatchAddress extends CutAddress {
  product: SweepProduct;
  /** `overview`, `full`, or a window name. */
  region: string;
}

export function getRevisionPath({ siteId, scanId, revision }: RevisionAddress): string {
  return `/sites/${siteId}/scans/${scanId}/${revision}`;
}

export function getCutPath(address: CutAddress): string {
  return `${getRevisionPath(address)}/cuts/${address.cutIndex}`;
}

export function getPatchPath(address: PatchAddress): string {
  const { product, region } = address;
  return isFormulaQuery(product)
    ? `${getCutPath(address)}/formula/${region}?${product}`
    : `${getCutPath(address)}/${product}/${region}`;
}

export interface NewestPatchAddress {
  siteId: string;
  product: PatchProduct;
  region: string;
}

export function getNewestPatchPath({ siteId, product, region }: NewestPatchAddress): string {
  return `/sites/${siteId}/newest/${product}/${region}`;
}

export function getFormulaSummaryPath(address: CutAddress, expression: string): string {
  return `${getCutPath(address)}/formula-summary?expression=${encodeURIComponent(expression)}`;
}
