import path from 'node:path';

import { z } from 'zod';

/** Where `npm run build` writes. */
export const DEFAULT_BUILD_DIRECTORY = path.resolve(import.meta.dirname, '../../../mobile/dist');

export const webSettings = {
  /** The web build to serve at `/`. `npm start` supplies the default unless WEB_APP_URL is set. */
  WEB_BUILD_DIRECTORY: z.string().min(1).optional(),
  /** The address of a web build that is hosted elsewhere. */
  WEB_APP_URL: z.url({ protocol: /^https?$/ }).optional(),
};
