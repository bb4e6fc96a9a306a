import { View } from 'react-native';

import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown under the field in place of `hint`. */
  error?: string;
  hint?: string;
  /** Shown at the end of the label line, for example "12 / 60". */
  counter?: string;
}

export function TextField({ label, error, hint, counter, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const hasError = Boolean(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text variant="label">{label}</Text>
        {counter ? (
          <Text variant="detail" color={hasError ? 'danger' : 'muted'} isTabular>
            {counter}
          </Text>
        ) : null}
      </View>
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        accessibilityHint={error ?? hint}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          hasError && styles.invalid,
          style,
        ]}
      />
      {hasError && (
        <Text role="alert" aria-live="polite" variant="detail" color="danger">
          {error}
        </Text>
      )}
      {hint && !hasError ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  labelLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  input: { padding: SPACING.md, borderRadius: RADIUS.field },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
