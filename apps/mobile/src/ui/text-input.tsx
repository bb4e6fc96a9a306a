import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentProps } from 'react';
import { TextInput as NativeTextInput, Platform } from 'react-native';

import { IsInsideSheetContext } from './sheet-context';
import { createThemedStyles, useTheme } from './theme';
import { FONT_FAMILY, MAX_FONT_SCALE, SIZE } from './tokens';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** The themed input inside `TextField` and `SearchField`. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { name: themeName, colors } = useTheme();
  const styles = useStyles();
  // A sheet moves above the keyboard only for its own input, which needs native focus APIs.
  const needsSheetInput = use(IsInsideSheetContext) && Platform.OS !== 'web';
  const Input = needsSheetInput
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput;
  return (
    <Input
      keyboardAppearance={themeName}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE.content}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: SIZE.touchTarget,
    borderWidth: 1,
    borderColor: colors.line,
    outlineColor: colors.accent,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    // Mobile Safari zooms the page when an input under 16 px takes focus.
    fontSize: 16,
  },
}));
