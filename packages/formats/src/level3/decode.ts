import { FormatError } from '@tornado/model/problem';

import {
  MARKER_PRODUCTS,
  readMesocyclones,
  readStormTracks,
  readTvs,
  type MarkerContent,
} from './marker-products.ts';
import { readMessage, type Level3Header, type Level3Message } from './message.ts';
import { RADIAL_FORMATS, readRadialContent, type RadialContent } from './radial-product.ts';
import { readRainfallContent, type RainfallContent } from './rainfall-product.ts';

export type Level3RadialProduct = Level3Header & RadialContent;
export type Level3MarkerProduct = Level3Header & MarkerContent;
export type Level3Product = Level3RadialProduct | Level3MarkerProduct;

function readContent(message: Level3Message): RadialContent | MarkerContent {
  const { productCode } = message.header;
  if (productCode === MARKER_PRODUCTS.mesocyclones.productCode) return readMesocyclones(message);
  if (productCode === MARKER_PRODUCTS.tvs.productCode) return readTvs(message);
  if (productCode === MARKER_PRODUCTS.stormTracks.productCode) return readStormTracks(message);

  const radialFormat = RADIAL_FORMATS[productCode];
  if (radialFormat) return readRadialContent(message, radialFormat);
  throw new FormatError(`Level III product code ${productCode} is not supported`);
}

function decodeProduct<Content>(
  file: Uint8Array,
  readProductContent: (message: Level3Message) => Content,
): Level3Header & Content {
  const message = readMessage(file);
  try {
    return { ...message.header, ...readProductContent(message) };
  } catch (error) {
    // Buffer throws RangeError for a read past its end.
    if (!(error instanceof RangeError)) throw error;
    throw new FormatError('Level III product is truncated or corrupt', { cause: error });
  }
}

/**
 * Decodes one Level III product. A damaged table costs markers only their attributes, and is listed
 * in `problems`. Any other fault throws FormatError, so a partial list never passes for a whole one.
 */
export function decodeLevel3(file: Uint8Array): Level3Product {
  return decodeProduct(file, readContent);
}

/** Decodes a product that must be an accumulation, which has no radials in dry weather. */
export function decodeLevel3Rainfall(file: Uint8Array): Level3Header & RainfallContent {
  return decodeProduct(file, readRainfallContent);
}

/** Decodes a product that must be a radial one. */
export function decodeLevel3Radial(file: Uint8Array): Level3RadialProduct {
  const product = decodeLevel3(file);
  if (product.kind === 'radial') return product;
  throw new FormatError(`Level III product code ${product.productCode} is not a radial product`);
}
