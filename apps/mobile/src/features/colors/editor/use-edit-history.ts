import type { ColorTable } from '@tornado/model/color-table';
import type { StopSelection } from '@tornado/model/color-table-edits';
import { useState } from 'react';

const MAX_UNDO_COUNT = 100;

interface HistoryState {
  index: number;
  undoStack: StopSelection[];
  redoStack: StopSelection[];
  groupName?: string;
}

export type EditHistory = ReturnType<typeof useEditHistory>;

/** The selected stop of a controlled table, and undo and redo for its edits. */
export function useEditHistory(
  table: ColorTable,
  initialIndex: number,
  onChange: (table: ColorTable) => void,
) {
  const [state, setState] = useState<HistoryState>({
    index: initialIndex,
    undoStack: [],
    redoStack: [],
  });
  const { undoStack, redoStack } = state;
  // The owner can replace the table with a shorter one.
  const current = { table, index: Math.min(state.index, table.stops.length - 1) };

  return {
    selectedIndex: current.index,
    canUndo: undoStack.length > 0,
    canRedo: redoStack.length > 0,
    /** Also ends the current group of edits. */
    selectIndex: (index: number) => setState((old) => ({ ...old, index, groupName: undefined })),
    /** Consecutive edits with one `groupName`, such as the moves of a drag, are undone together. */
    applyEdit: (edit: { table: ColorTable; index?: number }, groupName?: string) => {
      setState((old) => ({
        index: edit.index ?? old.index,
        undoStack:
          groupName !== undefined && groupName === old.groupName
            ? old.undoStack
            : [...old.undoStack, current].slice(-MAX_UNDO_COUNT),
        redoStack: [],
        groupName,
      }));
      onChange(edit.table);
    },
    undoEdit: () => {
      const previous = undoStack.at(-1);
      if (!previous) return;
      const { index } = previous;
      setState({ index, undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, current] });
      onChange(previous.table);
    },
    redoEdit: () => {
      const next = redoStack.at(-1);
      if (!next) return;
      const { index } = next;
      setState({ index, undoStack: [...undoStack, current], redoStack: redoStack.slice(0, -1) });
      onChange(next.table);
    },
  };
}
