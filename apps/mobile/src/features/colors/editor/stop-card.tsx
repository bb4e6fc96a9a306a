import { MAX_STOP_COUNT, type ColorTable } from '@tornado/model/color-table';
import {
  addStop,
  deleteStop,
  MIN_EDITED_STOP_COUNT,
  moveStop,
  setEndColor,
  setStopColor,
} from '@tornado/model/color-table-edits';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../ui/card';
import { Chip } from '../../../ui/chip';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { MAX_FONT_SCALE, SPACING } from '../../../ui/tokens';
import { ColorControls } from './color-controls';
import { getEditingRange, type DisplayUnit } from './display-values';
import { Swatch } from './swatch';
import type { EditHistory } from './use-edit-history';
import { ValueField } from './value-field';

interface StopCardProps {
  table: ColorTable;
  unit: DisplayUnit;
  history: EditHistory;
}

/** Halfway from `value` to the next stop up, or from the highest stop to the next one down. */
function getNewStopValue(table: ColorTable, value: number): number {
  const neighbor =
    table.stops.find((stop) => stop.value > value) ??
    table.stops.findLast((stop) => stop.value < value);
  return neighbor ? (value + neighbor.value) / 2 : getEditingRange(table).max;
}

/** The selected stop's value and colours, and the buttons that select, add and delete stops. */
export function StopCard({ table, unit, history }: StopCardProps) {
  const { selectedIndex, selectIndex, applyEdit } = history;
  const stopCount = table.stops.length;
  const stop = table.stops[selectedIndex]!;
  // An imported stop can blend to a second colour of its own.
  const secondColor = stop.endColor === stop.color ? undefined : stop.endColor;
  const [secondColorIndex, setSecondColorIndex] = useState<number>();
  const isEditingSecondColor = secondColor !== undefined && secondColorIndex === selectedIndex;
  const setColor = isEditingSecondColor ? setEndColor : setStopColor;

  return (
    <Card style={styles.card}>
      <View style={styles.toolbar}>
        <IconButton
          icon={ChevronLeft}
          label="Previous stop"
          disabled={selectedIndex === 0}
          onPress={() => selectIndex(selectedIndex - 1)}
        />
        <Text
          variant="bodyStrong"
          isTabular
          aria-live="polite"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.position}
        >
          Stop {selectedIndex + 1} of {stopCount}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next stop"
          disabled={selectedIndex === stopCount - 1}
          onPress={() => selectIndex(selectedIndex + 1)}
        />
        <IconButton
          icon={Plus}
          label="Add stop"
          variant="control"
          disabled={stopCount >= MAX_STOP_COUNT}
          style={styles.addButton}
          onPress={() => applyEdit(addStop(table, getNewStopValue(table, stop.value)))}
        />
        <IconButton
          icon={Trash}
          label="Delete stop"
          variant="control"
          disabled={stopCount <= MIN_EDITED_STOP_COUNT}
          onPress={() => applyEdit(deleteStop(table, selectedIndex))}
        />
      </View>
      {secondColor !== undefined && (
        <View style={styles.chips}>
          <Chip
            label="Start"
            aria-label="Start color"
            leading={<Swatch color={stop.color} />}
            isSelected={!isEditingSecondColor}
            onPress={() => setSecondColorIndex(undefined)}
          />
          <Chip
            label="End"
            aria-label="End color"
            leading={<Swatch color={secondColor} />}
            isSelected={isEditingSecondColor}
            onPress={() => setSecondColorIndex(selectedIndex)}
          />
          <Chip
            label="Blend into next"
            onPress={() => applyEdit({ table: setEndColor(table, selectedIndex, undefined) })}
          />
        </View>
      )}
      <ColorControls
        color={isEditingSecondColor ? secondColor : stop.color}
        onChange={(color, controlName) =>
          applyEdit({ table: setColor(table, selectedIndex, color) }, controlName)
        }
        leadingField={
          <ValueField
            label="Value"
            value={stop.value}
            unit={unit}
            onChange={(value) => applyEdit(moveStop(table, selectedIndex, value), 'value')}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: SPACING.xxs },
  toolbar: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.md },
  position: { flexShrink: 1, textAlign: 'center' },
  addButton: { marginLeft: 'auto', marginRight: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
