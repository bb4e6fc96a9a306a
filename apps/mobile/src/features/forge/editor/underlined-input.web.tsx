import { StyleSheet, View } from 'react-native';

import { Text } from '../../../ui/text';
import { TextInput } from '../../../ui/text-input';
import { useTheme } from '../../../ui/theme';
import { TYPOGRAPHY } from '../../../ui/tokens';
import type { UnderlinedInputProps } from './underlined-input-props';
import { UnderlinedText } from './underlined-text';

/** A textarea cannot style a part of its text, so a copy is drawn over it, and sets its height. */
export function UnderlinedInput({ underlinedSpan, style, ...props }: UnderlinedInputProps) {
  const hiddenTextStyle = { color: 'transparent', caretColor: useTheme().colors.accent };
  return (
    <View>
      <TextInput
        multiline
        {...props}
        style={[style, StyleSheet.absoluteFill, styles.input, hiddenTextStyle]}
      />
      <Text aria-hidden style={[style, styles.copy]}>
        {/* The space gives an empty last line its height. */}
        <UnderlinedText text={`${props.value} `} span={underlinedSpan} />
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { overflow: 'hidden', lineHeight: TYPOGRAPHY.body.lineHeight },
  copy: { borderWidth: 1, borderColor: 'transparent', pointerEvents: 'none' },
});
