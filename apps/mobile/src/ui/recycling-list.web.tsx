import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, type ComponentProps } from 'react';

/**
 * A covered screen has `display: none`, so each row measures 0 and FlashList would mount all of
 * them to fill its window. A hidden `Activity` stops the effects that measure.
 */
export function RecyclingList<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return (
    <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
      <FlashList {...props} />
    </Activity>
  );
}
