import { useMutation } from '@tanstack/react-query';
import { writePal } from '@tornado/formats/pal/write';
import type { ColorTable } from '@tornado/model/color-table';
import type { BuiltInProduct } from '@tornado/model/product';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';

import { useServices } from '../../services/services';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { getPalFileName } from './table-names';

/** With text/plain, Android's file managers append ".txt" to the name. */
const PAL_MIME_TYPE = 'application/octet-stream';

interface ExportSectionProps {
  name: string;
  product: BuiltInProduct;
  table: ColorTable;
}

export function ExportSection({ name, product, table }: ExportSectionProps) {
  const { systemShare } = useServices();
  const {
    mutate: exportTable,
    data: copiedTable,
    isError,
  } = useMutation({
    async mutationFn(destination: 'file' | 'clipboard') {
      const text = writePal(table, product, name);
      if (destination === 'clipboard') {
        await systemShare.copyText(text);
        return table;
      }
      const bytes = new TextEncoder().encode(text);
      await systemShare.shareFile({
        fileName: getPalFileName(name),
        mimeType: PAL_MIME_TYPE,
        bytes,
      });
      return null;
    },
  });
  const isCopied = copiedTable === table;

  return (
    <Section title="Export">
      <Card variant="rows">
        <ListRow
          icon={Share}
          title="Share as a .pal file"
          trailing={null}
          onPress={() => exportTable('file')}
        />
        <ListRow
          hasDivider
          aria-live="polite"
          icon={isCopied ? Check : Copy}
          title={isCopied ? 'Copied' : 'Copy as text'}
          trailing={null}
          onPress={() => exportTable('clipboard')}
        />
      </Card>
      {isError && <Banner tone="error" message="Couldn’t export this table. Try again." />}
    </Section>
  );
}
