import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import type { EditHistory } from './use-edit-history';

export function HistoryButtons({ history }: { history: EditHistory }) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!history.canUndo}
        onPress={history.undoEdit}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!history.canRedo}
        onPress={history.redoEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
