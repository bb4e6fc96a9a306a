import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from './tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        {...props}
        style={[styles.input, props.value === '' && styles.emptyInput]}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="muted" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          style={styles.clearButton}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: SIZE.touchTarget, borderRadius: RADIUS.pill },
  emptyInput: { paddingRight: SPACING.sm },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
