import { ToggleRow } from '../../../ui/toggle-row';
import { ColorTableEditor } from '../../colors/editor/color-table-editor';
import type { ProductDraft } from './use-product-draft';

const NO_UNIT = { symbol: '', factor: 1 };

export function ProductColors({ draft }: { draft: ProductDraft }) {
  const { colorTable } = draft.product;
  return (
    <>
      <ColorTableEditor
        table={colorTable}
        unit={NO_UNIT}
        sweepRange={draft.sweepRange}
        onChange={draft.setColorTable}
      />
      <ToggleRow
        title="Hide low values"
        subtitle="Draw nothing below the first stop"
        isOn={!colorTable.extendsBelow}
        onChange={(isOn) => draft.setColorTable({ ...colorTable, extendsBelow: !isOn })}
      />
    </>
  );
}
