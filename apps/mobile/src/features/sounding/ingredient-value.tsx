import { Text, type TextProps } from '../../ui/text';

export function IngredientValue({
  value,
  unit,
  ...props
}: TextProps & { value: string; unit: string }) {
  return (
    <Text isTabular {...props}>
      {value}{' '}
      <Text variant="caption" color="muted">
        {unit}
      </Text>
    </Text>
  );
}
