import { FormatError, type Problem } from '@tornado/model/problem';

import { readMessage, type Level3Header, type Level3Message } from './message.ts';
import { RADIAL_FORMATS, readRadialContent, type RadialContent } from './radial-product.ts';

type Level3Content = RadialContent;
export type Level3Product = Level3Header & Level3Content & { problems: Problem[] };
export type Level3RadialProduct = Extract<Level3Product, { kind: 'radial' }>;

function readContent(message: Level3Message): Level3Content {
  const { productCode } = message.header;
  const radialFormat = RADIAL_FORMATS[productCode];
  if (radialFormat) return readRadialContent(message, radialFormat);
  throw new FormatError(`Level III product code ${productCode} is not supported`);
}

/** Decodes one Level III product. Throws FormatError when it is unsupported or unreadable. */
export function decodeLevel3(file: Uint8Array): Level3Product {
  const message = readMessage(file);
  try {
    return { ...message.header, ...readContent(message), problems: [] };
  } catch (error) {
    // Buffer throws RangeError for a read past its end.
    if (!(error instanceof RangeError)) throw error;
    throw new FormatError('Level III product is truncated or corrupt', { cause: error });
  }
}

/** Decodes a product that must be a radial one. */
export function decodeLevel3Radial(file: Uint8Array): Level3RadialProduct {
  return decodeLevel3(file);
}
