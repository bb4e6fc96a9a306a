import { getClassColor, type ColorTable } from '@tornado/model/color-table';
import { setClassColor } from '@tornado/model/color-table-edits';
import { HYDROMETEOR_CLASSES, type HydrometeorClass } from '@tornado/model/hydrometeor';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { ColorControls } from './color-controls';
import { HistoryButtons } from './history-buttons';
import { Swatch } from './swatch';
import { useEditHistory } from './use-edit-history';

const CLASSES_BY_HAZARD = (Object.keys(HYDROMETEOR_CLASSES) as HydrometeorClass[]).reverse();

interface ClassColorEditorProps {
  table: ColorTable;
  onChange: (table: ColorTable) => void;
}

/** Classes have no scale, so their editor has one colour for each in place of stops. */
export function ClassColorEditor({ table, onChange }: ClassColorEditorProps) {
  const history = useEditHistory(table, 0, onChange);
  const selectedClass = CLASSES_BY_HAZARD[history.selectedIndex]!;
  return (
    <View style={styles.editor}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {CLASSES_BY_HAZARD.map((className, index) => (
          <Chip
            key={className}
            label={HYDROMETEOR_CLASSES[className].label}
            leading={<Swatch color={getClassColor(table, className)} />}
            isSelected={className === selectedClass}
            onPress={() => history.selectIndex(index)}
          />
        ))}
      </ScrollView>
      <Card style={styles.card}>
        <View style={styles.toolbar}>
          <Text variant="bodyStrong" style={styles.title}>
            {HYDROMETEOR_CLASSES[selectedClass].label}
          </Text>
          <HistoryButtons history={history} />
        </View>
        <ColorControls
          color={getClassColor(table, selectedClass)}
          onChange={(color, controlName) =>
            history.applyEdit({ table: setClassColor(table, selectedClass, color) }, controlName)
          }
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  chips: { gap: SPACING.xs },
  card: { paddingVertical: SPACING.xs, gap: SPACING.xxs },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
