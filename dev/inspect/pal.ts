import path from 'node:path';

import { convertPal, getMeasuredStops } from '@tornado/formats/pal/convert';
import { decodePal } from '@tornado/formats/pal/parse';
import { suggestProduct } from '@tornado/formats/pal/products';

import type { Inspector, InspectRequest } from './inspector.ts';

export const palInspector: Inspector = {
  formatName: 'colour table (.pal, .pal3)',
  canInspect: ({ inputPath }) => /\.pal3?(\.txt)?$/i.test(inputPath),
  inspect: inspectPal,
};

function inspectPal({ inputPath, bytes }: InspectRequest) {
  const file = decodePal(bytes);
  const product = suggestProduct(file, path.basename(inputPath))?.product;
  return {
    product: product ?? null,
    stops: getMeasuredStops(file, product),
    rangeFoldedColor: file.rangeFoldedColor,
    problems: product ? convertPal(file, product).problems : file.problems,
  };
}
