import type { EncodedCatalogue } from './catalogue-encoding.ts';
import catalogue from './catalogue.generated.json' with { type: 'json' };

/** Built by `npm run generate:catalogue`. It is large: import this module only on demand. */
export const BUNDLED_CATALOGUE: EncodedCatalogue = catalogue;
