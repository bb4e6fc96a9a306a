import type { FormulaError } from '@tornado/model/formula/syntax';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { MaxFontScaleContext } from '../../../ui/max-font-scale';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../../../ui/tokens';
import { FormScrollView } from '../../colors/preview/preview-page';
import { FormulaKeys } from './formula-keys';
import { deleteBackward, insertText, type Selection, type TextEdit } from './text-edits';
import { UnderlinedInput } from './underlined-input';
import { useDebouncedValue } from './use-debounced-value';

/** A formula is incomplete after most keystrokes, so its error waits for a pause. */
const ERROR_DELAY_MS = 1000;
/** On iOS this also turns off smart punctuation, which would join two minus signs into one dash. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'default';

interface FormulaEditorProps {
  expression: string;
  error: FormulaError | undefined;
  /** The user tried to save this expression, so its error shows at once. */
  isRejected: boolean;
  onChange: (expression: string) => void;
  /** Scrolls with the keys, below them. */
  footer: ReactNode;
}

interface Cursor {
  selection: Selection;
  /** Only then is the input's selection controlled, since controlling it disturbs typing. */
  isSetByKey: boolean;
}

/** The field stays in sight while the keys scroll. */
export function FormulaEditor({
  expression,
  error,
  isRejected,
  onChange,
  footer,
}: FormulaEditorProps) {
  const styles = useStyles();
  const hasPaused = useDebouncedValue(expression, ERROR_DELAY_MS) === expression;
  const shownError = isRejected || (hasPaused && expression !== '') ? error : undefined;

  const [cursor, setCursor] = useState<Cursor>();
  const [editedExpression, setEditedExpression] = useState(expression);
  // A starter has replaced the text, so keys continue at its end.
  if (expression !== editedExpression) {
    setEditedExpression(expression);
    setCursor(undefined);
  }
  const selection = cursor?.selection ?? { start: expression.length, end: expression.length };

  function changeText(text: string) {
    setEditedExpression(text);
    onChange(text);
  }
  function applyKeyEdit({ text, cursorIndex }: TextEdit) {
    setCursor({ selection: { start: cursorIndex, end: cursorIndex }, isSetByKey: true });
    changeText(text);
  }
  function handleTyping(text: string) {
    setCursor((oldCursor) => (oldCursor?.isSetByKey ? undefined : oldCursor));
    changeText(text);
  }

  return (
    <View style={styles.editor}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.field}>
        <MaxFontScaleContext value={MAX_FONT_SCALE.control}>
          <UnderlinedInput
            aria-label="Formula"
            aria-invalid={shownError !== undefined}
            value={expression}
            underlinedSpan={shownError?.span}
            selection={cursor?.isSetByKey ? selection : undefined}
            placeholder="For example, REF × CC"
            keyboardType={KEYBOARD_TYPE}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            style={[styles.input, shownError && styles.invalid]}
            onChangeText={handleTyping}
            onSelectionChange={({ nativeEvent }) =>
              setCursor({ selection: nativeEvent.selection, isSetByKey: false })
            }
          />
          <View style={styles.messages}>
            {shownError && (
              <Text role="alert" aria-live="polite" variant="label" color="danger">
                {shownError.message}
              </Text>
            )}
            <Text variant="detail" color="muted">
              {shownError
                ? shownError.hint
                : 'Units are always those on the keys. VEL is negative toward the radar.'}
            </Text>
          </View>
        </MaxFontScaleContext>
      </ScrollView>
      <FormScrollView>
        <FormulaKeys
          onInsert={(insertion) => applyKeyEdit(insertText(expression, selection, insertion))}
          onDelete={() => applyKeyEdit(deleteBackward(expression, selection))}
        />
        {footer}
      </FormScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  editor: { flex: 1, gap: SPACING.xs },
  field: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  input: {
    padding: SPACING.md,
    paddingTop: SPACING.md,
    borderRadius: RADIUS.field,
    fontSize: 16,
    outlineOffset: -1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // Two lines are reserved, so that an error does not move the keys from under a finger.
  messages: { marginTop: SPACING.xs, minHeight: 2 * TYPOGRAPHY.detail.lineHeight },
}));
