import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { NewProductRow } from './new-product-row';
import { useCustomProducts } from './use-custom-products';
import { useOpenForge } from './use-open-forge';

export function ForgeSection() {
  const products = useCustomProducts();
  const openForge = useOpenForge();
  return (
    <Section title="Product Forge">
      <Card variant="rows">
        {products.map(({ id, name, expression }, index) => (
          <ListRow
            key={id}
            title={name}
            subtitle={expression}
            hasDivider={index > 0}
            onPress={() => openForge(id)}
          />
        ))}
        <NewProductRow hasDivider={products.length > 0} onPress={() => openForge()} />
      </Card>
    </Section>
  );
}
