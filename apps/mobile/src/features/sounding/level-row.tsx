import type { SoundingLevel } from '@tornado/model/sounding';
import { StyleSheet, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE } from '../../ui/max-font-scale';
import { Text } from '../../ui/text';
import { useFormat } from '../settings/use-format';
import { formatLevel } from './level-text';

interface LevelRowProps {
  level: SoundingLevel;
  groundM: number;
  /** Shows the columns' headings in place of the level's values. */
  isHeader?: boolean;
}

export function LevelRow({ level, groundM, isHeader }: LevelRowProps) {
  const cells = formatLevel(level, groundM, useFormat());
  return (
    <View
      testID={isHeader ? undefined : 'sounding-level'}
      accessible
      aria-hidden={isHeader}
      aria-label={cells.map(({ heading, text }) => `${heading} ${text}`).join(', ')}
      role="group"
      style={styles.row}
    >
      {cells.map(({ heading, text, width }) => (
        <Text
          key={heading}
          isTabular
          variant={isHeader ? 'caption' : 'detail'}
          color={isHeader ? 'muted' : 'text'}
          maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
          style={[styles.cell, { flex: width }]}
        >
          {isHeader ? heading : text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { textAlign: 'right' } });
