import { colorSetSchema, type ColorSet } from '@tornado/model/color-tables';
import { useMutation } from '@tanstack/react-query';

import { Banner } from '../../ui/banner';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { COLOR_SET_NAMES } from './product-tables';
import { useColorSettings, useColorStore } from './use-color-settings';

const DESCRIPTIONS: Record<ColorSet, string> = {
  default: 'Teal is wind toward the radar, red is away.',
  classic: 'Green is wind toward the radar, red is away.',
  colorBlind: 'Blue is wind toward the radar, orange is away. Heavier rain is brighter.',
};
const OPTIONS = colorSetSchema.options.map((value) => ({ value, label: COLOR_SET_NAMES[value] }));

/** Selects the built-in colours. */
export function ColorSetControl() {
  const { colorSet } = useColorSettings();
  const { mutate: selectColorSet, isError } = useMutation({
    mutationFn: useColorStore().selectColorSet,
  });
  return (
    <>
      <SegmentedControl
        label="Colors"
        options={OPTIONS}
        value={colorSet}
        onChange={selectColorSet}
      />
      <Text variant="detail" color="muted">
        {DESCRIPTIONS[colorSet]}
      </Text>
      {isError && (
        <Banner
          tone="error"
          message="Couldn’t save this. It applies until you close the app."
          action={{ label: 'Retry', onPress: () => selectColorSet(colorSet) }}
        />
      )}
    </>
  );
}
