import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import type { StoredValue } from '../../services/key-value-store';
import { useServices } from '../../services/services';
import { useStoredValue } from '../../services/use-stored-value';
import { Banner } from '../../ui/banner';
import { SegmentedControl, type SegmentedControlProps } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';

interface PreferenceControlProps<Value> extends Pick<
  SegmentedControlProps<Value>,
  'label' | 'options'
> {
  preference: StoredValue<Value>;
  /** Shows the effect of the current choice. */
  example?: string;
}

/** A segmented control that edits one stored preference. */
export function PreferenceControl<Value extends string>({
  label,
  options,
  preference,
  example,
}: PreferenceControlProps<Value>) {
  const { haptics } = useServices();
  const [value, setValue] = useStoredValue(preference);
  const {
    mutate: saveValue,
    isPending,
    isError,
  } = useMutation({
    mutationFn: setValue,
    onMutate: () => haptics?.playFeedback('selection'),
  });

  return (
    <View aria-busy={isPending} style={styles.control}>
      <View style={styles.labelLine}>
        <Text variant="bodyStrong">{label}</Text>
        {example ? (
          <Text variant="detail" color="muted">
            {example}
          </Text>
        ) : null}
      </View>
      <SegmentedControl label={label} options={options} value={value} onChange={saveValue} />
      {isError && (
        <Banner
          tone="error"
          message="Couldn’t save this. It applies until you close the app."
          action={{ label: 'Retry', onPress: () => saveValue(value) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
