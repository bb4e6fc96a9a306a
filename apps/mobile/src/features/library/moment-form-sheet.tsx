import { useMutation } from '@tanstack/react-query';
import {
  MAX_MOMENT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  momentTextSchema,
  type MomentText,
} from '@tornado/model/saved-moment';
import { countCharacters } from '@tornado/model/user-text';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { Sheet } from '../../ui/sheet';
import { TextField } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';
import { LibraryFullError } from './moment-store';

interface MomentFormSheetProps {
  isOpen: boolean;
  title: string;
  subtitle: string;
  initialText: MomentText;
  /** Replaces an empty title. */
  defaultTitle: string;
  /** The sheet closes when this resolves, and keeps the text when it rejects. */
  onSubmit: (text: MomentText) => Promise<void>;
  onClose: () => void;
  /** Shown under the Save button. */
  children?: ReactNode;
}

function describeSaveError(error: Error): string {
  return error instanceof LibraryFullError
    ? `Your library is full at ${MAX_MOMENT_COUNT} moments. Delete one, then save again. Your text will be kept here.`
    : 'This couldn’t be saved. Check that your device has free storage, then try again.';
}

/** Edits a moment's title and note. */
export function MomentFormSheet(props: MomentFormSheetProps) {
  const { initialText, defaultTitle, onSubmit, onClose, children, ...sheetProps } = props;
  const [edits, setEdits] = useState<Partial<MomentText>>({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const text = { title: initialText.title, note: initialText.note, ...edits };
  const { data: validText, error } = momentTextSchema.safeParse(text);
  const fieldErrors = error && z.flattenError(error).fieldErrors;

  const resetAndClose = () => {
    setEdits({});
    setIsConfirmingDiscard(false);
    onClose();
  };
  const submission = useMutation({ mutationFn: onSubmit, onSuccess: resetAndClose });
  const requestClose = () => {
    if (submission.isPending) return;
    submission.reset();
    // The text stays while the user makes room in the library.
    if (submission.error instanceof LibraryFullError) onClose();
    else if (text.title === initialText.title && text.note === initialText.note) resetAndClose();
    else setIsConfirmingDiscard(true);
  };

  return (
    <>
      <Sheet {...sheetProps} onClose={requestClose}>
        <View style={styles.form}>
          <TextField
            label="Title"
            placeholder={defaultTitle}
            defaultValue={text.title}
            counter={`${countCharacters(text.title)} / ${MAX_TITLE_LENGTH}`}
            error={fieldErrors?.title?.[0]}
            onChangeText={(title) => setEdits((current) => ({ ...current, title }))}
          />
          <TextField
            label="Note"
            multiline
            placeholder="What you saw. Only you can read this."
            defaultValue={text.note}
            counter={`${countCharacters(text.note)} / ${MAX_NOTE_LENGTH}`}
            error={fieldErrors?.note?.[0]}
            onChangeText={(note) => setEdits((current) => ({ ...current, note }))}
          />
          {submission.error && (
            <Banner tone="error" message={describeSaveError(submission.error)} />
          )}
          <Button
            label="Save"
            testID="submit-moment"
            isBusy={submission.isPending}
            onPress={() => {
              if (validText)
                submission.mutate({ ...validText, title: validText.title || defaultTitle });
            }}
          />
          {children}
        </View>
      </Sheet>
      <ConfirmDialog
        isOpen={isConfirmingDiscard}
        title="Discard what you typed?"
        message="Your title and note haven’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={resetAndClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
