// What the editor and the import screen share: the name field and saving.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  colorTableNameSchema,
  MAX_COLOR_TABLE_COUNT,
  MAX_COLOR_TABLE_NAME_LENGTH,
  type SavedColorTable,
} from '@tornado/model/color-settings';
import { useEffect } from 'react';

import { requestPersistentStorage } from '../../services/persistent-storage';
import { Banner } from '../../ui/banner';
import { TextField } from '../../ui/text-field';
import { useColorSettings, useColorStore } from './use-color-settings';

function findNameError(name: string): string | undefined {
  return colorTableNameSchema.safeParse(name).error?.issues[0]?.message;
}

export function NameField({ name, onChange }: { name: string; onChange: (name: string) => void }) {
  return (
    <TextField
      label="Name"
      value={name}
      maxLength={MAX_COLOR_TABLE_NAME_LENGTH}
      returnKeyType="done"
      error={findNameError(name)}
      onChangeText={onChange}
    />
  );
}

/** Saves or deletes `draft`, then closes the screen. A new table is assigned to its product. */
export function useTableSubmission(draft: SavedColorTable, { isNew }: { isNew: boolean }) {
  const navigation = useNavigation();
  const store = useColorStore();
  const otherTables = useColorSettings().savedTables.filter(({ id }) => id !== draft.id);
  const { mutate, variables, isPending, isError, isSuccess } = useMutation({
    async mutationFn(action: 'save' | 'delete') {
      if (action === 'delete') return store.deleteTable(draft.id);
      await store.saveTable({ ...draft, name: draft.name.trim() }, { isAssigned: isNew });
      void requestPersistentStorage();
    },
  });
  // After the render in which the screen's discard guard is switched off.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const getErrorMessage = () => {
    if (variables === 'delete') return 'Couldn’t delete this table. Try again.';
    if (findNameError(draft.name)) return 'Give this table a name to save it.';
    if (otherTables.length >= MAX_COLOR_TABLE_COUNT) {
      return `You can keep ${MAX_COLOR_TABLE_COUNT} tables. Delete one to add another.`;
    }
    return 'This table isn’t saved yet. Try again.';
  };

  return {
    saveTable: () => mutate('save'),
    deleteTable: () => mutate('delete'),
    isPending,
    isSuccess,
    notice: isError && <Banner tone="error" message={getErrorMessage()} />,
  };
}
