import { Platform } from 'react-native';

import { formatDisplayValue, parseDisplayValue, type DisplayUnit } from './display-values';
import { ParsedField } from './parsed-field';

/** The numeric keypads of iOS have no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

interface ValueFieldProps {
  label: string;
  /** In the table's unit, as are the arguments of the callbacks. */
  value: number;
  unit: DisplayUnit;
  findError?: (value: number) => string | false;
  onChange: (value: number) => void;
}

export function ValueField({ label, unit, findError, ...props }: ValueFieldProps) {
  const parseText = (text: string) => {
    const result = parseDisplayValue(text, unit);
    const error = 'value' in result && findError?.(result.value);
    return error ? { error } : result;
  };
  return (
    <ParsedField
      {...props}
      label={unit.symbol ? `${label} (${unit.symbol})` : label}
      keyboardType={KEYBOARD_TYPE}
      formatValue={(value) => formatDisplayValue(value, unit)}
      parseText={parseText}
    />
  );
}
