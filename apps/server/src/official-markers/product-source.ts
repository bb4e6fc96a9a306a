import { decodeLevel3, type Level3MarkerProduct } from '@tornado/formats/level3/decode';
import type { MarkerKind } from '@tornado/formats/level3/marker-products';
import { FormatError } from '@tornado/model/problem';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

/** Level II and Level III can stamp one volume seconds apart; volumes start minutes apart. */
export const VOLUME_TIME_TOLERANCE_MS = 45 * MS_PER_SECOND;
/** Marker products are issued when a volume ends, and the slowest volume takes 10 minutes. */
export const MAX_ISSUE_DELAY_MS = 15 * MS_PER_MINUTE;

export interface ProductQuery {
  siteId: string;
  kind: MarkerKind;
  volumeTimeMs: number;
}

export interface ProductSource {
  /** Resolves to null when the source does not hold the product; rejects when it cannot tell. */
  findProduct(query: ProductQuery): Promise<Level3MarkerProduct | null>;
}

export function isSameVolume(firstTimeMs: number, secondTimeMs: number): boolean {
  return Math.abs(firstTimeMs - secondTimeMs) <= VOLUME_TIME_TOLERANCE_MS;
}

/** Throws FormatError for any file that could wrongly read as "none detected". */
export function decodeMarkerProduct(file: Uint8Array, kind: MarkerKind): Level3MarkerProduct {
  const product = decodeLevel3(file);
  if (product.kind === 'radial' || product.kind !== kind) {
    throw new FormatError(`Expected ${kind}, received product code ${product.productCode}`);
  }
  const [problem] = product.problems;
  if (problem && product.markers.length === 0) throw new FormatError(problem.message);
  return product;
}
