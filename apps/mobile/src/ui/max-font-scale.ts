import { createContext } from 'react';

import { MAX_FONT_SCALE } from './tokens';

/** Limits the scale of every `Text` inside it, for a region that cannot scroll. */
export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALE.content);

/** For a row that is already full on a small phone. */
export const DENSE_MAX_FONT_SCALE = 1.2;
