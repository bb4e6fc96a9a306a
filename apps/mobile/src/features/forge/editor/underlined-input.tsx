import { TextInput } from '../../../ui/text-input';
import type { UnderlinedInputProps } from './underlined-input-props';
import { UnderlinedText } from './underlined-text';

/** A native input takes styled text as children, in place of `value`. */
export function UnderlinedInput({ value, underlinedSpan, ...props }: UnderlinedInputProps) {
  return (
    <TextInput multiline {...props}>
      <UnderlinedText text={value} span={underlinedSpan} />
    </TextInput>
  );
}
