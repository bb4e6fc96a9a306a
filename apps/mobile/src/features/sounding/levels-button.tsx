import type { SoundingLevel } from '@tornado/model/sounding';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { Sheet, SheetList } from '../../ui/sheet';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { LevelRow } from './level-row';

/** Opens the table of the levels from which every figure is computed. */
export function LevelsButton({ levels }: { levels: SoundingLevel[] }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const surface = levels[0]!;
  return (
    <>
      <Button label="All levels" variant="secondary" isCompact onPress={() => setIsOpen(true)} />
      <Sheet
        title="All levels"
        subtitle={`${levels.length} levels, with heights above the ground`}
        layout="list"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.row}>
          <LevelRow level={surface} groundM={surface.hM} isHeader />
        </View>
        <SheetList
          data={levels}
          keyExtractor={({ pHpa }) => String(pHpa)}
          renderItem={({ item }) => (
            <View style={styles.row}>
              <LevelRow level={item} groundM={surface.hM} />
            </View>
          )}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.xs, borderBottomWidth: 1, borderColor: colors.line },
}));
