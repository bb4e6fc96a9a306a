import { Platform } from 'react-native';

import { TextInput } from '../../../ui/text-input';
import type { UnderlinedInputProps } from './underlined-input-props';
import { UnderlinedText } from './underlined-text';

/** A native input takes styled text as children, in place of `value`. */
export function UnderlinedInput({
  value,
  underlinedSpan,
  selection,
  ...props
}: UnderlinedInputProps) {
  // Android applies `selection` to the old text, then shifts it by the change in length. That shift
  // alone puts the cursor after an edit.
  const controlledSelection = Platform.OS === 'android' ? undefined : selection;
  return (
    <TextInput multiline {...props} selection={controlledSelection}>
      <UnderlinedText text={value} span={underlinedSpan} />
    </TextInput>
  );
}
