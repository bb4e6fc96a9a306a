import type { ColorTable } from '@tornado/model/color-table';
import type { BuiltInProduct } from '@tornado/model/product';
import type { RadarView } from '@tornado/model/radar-view';
import { useDeferredValue, useMemo } from 'react';

import { RadarPreview } from './radar-preview';

export function TablePreview({ product, table }: { product: BuiltInProduct; table: ColorTable }) {
  // On a slow phone the controls keep up with the finger, and the map skips edits.
  const shownTable = useDeferredValue(table);
  const view = useMemo(
    (): Partial<RadarView> => ({
      product,
      colors: { colorSet: 'default', tableByProduct: { [product]: shownTable } },
    }),
    [product, shownTable],
  );
  return <RadarPreview view={view} />;
}
