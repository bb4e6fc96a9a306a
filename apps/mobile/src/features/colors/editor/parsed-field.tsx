import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '../../../ui/text-field';
import type { TextInputProps } from '../../../ui/text-input';

interface ParsedFieldProps<Value> extends Pick<TextInputProps, 'keyboardType' | 'autoCapitalize'> {
  label: string;
  value: Value;
  formatValue: (value: Value) => string;
  parseText: (text: string) => { value: Value } | { error: string };
  onChange: (value: Value) => void;
}

interface Draft {
  text: string;
  /** The value that the draft belongs to. A change from elsewhere replaces the draft. */
  formattedValue: string;
  error?: string;
}

/** A field that applies every valid keystroke, and keeps the text as it was typed. */
export function ParsedField<Value>({
  value,
  formatValue,
  parseText,
  onChange,
  ...props
}: ParsedFieldProps<Value>) {
  const [draft, setDraft] = useState<Draft>();
  const formattedValue = formatValue(value);
  if (draft && draft.formattedValue !== formattedValue) setDraft(undefined);

  const handleChangeText = (text: string) => {
    const result = parseText(text);
    if ('error' in result) {
      setDraft({ text, formattedValue, error: result.error });
      return;
    }
    setDraft({ text, formattedValue: formatValue(result.value) });
    onChange(result.value);
  };

  return (
    <View style={styles.field}>
      <TextField
        {...props}
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        maxLength={12}
        value={draft?.text ?? formattedValue}
        error={draft?.error}
        onChangeText={handleChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
