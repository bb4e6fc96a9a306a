import type { ColorTable, ValueRange } from '@tornado/model/color-table';
import {
  getBlendMode,
  rescaleColorTable,
  setBlendMode,
  type BlendMode,
} from '@tornado/model/color-table-edits';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/button';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import {
  formatDisplayValue,
  getEditingRange,
  getValueStep,
  type DisplayUnit,
} from './display-values';
import { HistoryButtons } from './history-buttons';
import { StopCard } from './stop-card';
import { StopTrack } from './stop-track';
import { useEditHistory } from './use-edit-history';
import { ValueField } from './value-field';

const MODE_OPTIONS = [
  { value: 'blended', label: 'Blended' },
  { value: 'stepped', label: 'Stepped' },
  { value: 'banded', label: 'Banded' },
] as const;
/** A gate has no more values than this. */
const MAX_BAND_COUNT = 250;
const VALUE_STEPS_PER_BAND = 10;

interface ColorTableEditorProps {
  table: ColorTable;
  unit: DisplayUnit;
  /** The previewed sweep's values, to which the user can fit the table. */
  sweepRange?: ValueRange;
  onChange: (table: ColorTable) => void;
}

/** A controlled editor for the table of any numeric product. Its parent does the scrolling. */
export function ColorTableEditor({ table, unit, sweepRange, onChange }: ColorTableEditorProps) {
  const history = useEditHistory(table, Math.floor(table.stops.length / 2), onChange);
  const range = getEditingRange(table);
  const mode = getBlendMode(table);
  const minBandStep = (range.max - range.min) / MAX_BAND_COUNT;
  const formatValue = (value: number) => formatDisplayValue(value, unit);

  const changeMode = (newMode: BlendMode) => {
    if (newMode === mode) return;
    const bandStep = VALUE_STEPS_PER_BAND * getValueStep(range, unit);
    history.applyEdit({ table: setBlendMode(table, newMode, bandStep) });
  };
  const changeRange = (changes: Partial<ValueRange>) =>
    history.applyEdit({ table: rescaleColorTable(table, { ...range, ...changes }) }, 'range');

  return (
    <View style={styles.editor}>
      <View style={styles.toolbar}>
        <View style={styles.modes}>
          <SegmentedControl
            label="Blending"
            options={MODE_OPTIONS}
            value={mode}
            onChange={changeMode}
          />
        </View>
        <HistoryButtons history={history} />
      </View>
      <StopTrack
        table={table}
        selectedIndex={history.selectedIndex}
        unit={unit}
        onSelect={history.selectIndex}
        onMove={(selection) => history.applyEdit(selection, 'track')}
      />
      {sweepRange && (
        <Button
          isCompact
          variant="secondary"
          icon={MoveHorizontal}
          label="Fit to this sweep"
          onPress={() => changeRange(sweepRange)}
        />
      )}
      <StopCard table={table} unit={unit} history={history} />
      <View style={styles.fields}>
        <ValueField
          label="From"
          value={range.min}
          unit={unit}
          findError={(min) => min >= range.max && `Must be below ${formatValue(range.max)}`}
          onChange={(min) => changeRange({ min })}
        />
        <ValueField
          label="To"
          value={range.max}
          unit={unit}
          findError={(max) => max <= range.min && `Must be above ${formatValue(range.min)}`}
          onChange={(max) => changeRange({ max })}
        />
        {table.bandStep !== undefined && (
          <ValueField
            label="Step"
            value={table.bandStep}
            unit={unit}
            findError={(step) => step < minBandStep && `Use ${formatValue(minBandStep)} or more`}
            onChange={(bandStep) => history.applyEdit({ table: { ...table, bandStep } }, 'step')}
          />
        )}
      </View>
      <Text variant="detail" color="muted">
        From and To stretch the whole table. Higher values take the last color, and lower ones{' '}
        {table.extendsBelow ? 'the first.' : 'aren’t drawn.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.sm },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  modes: { flexGrow: 1, flexShrink: 1, marginRight: SPACING.xxs },
  fields: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.sm },
});
