import {
  KEY_MOMENT_KINDS,
  type AbsenceReason,
  type KeyMoment,
  type KeyMomentKind,
  type LifeChart,
} from '@tornado/model/life-chart';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MARGIN, RADIUS, SPACING } from '../../ui/tokens';
import { DEBRIS_TEXT_COLORS } from '../rotation/rotation-colors';
import { findFrameIndex } from '../viewer/frames/timeline';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useFrameState } from '../viewer/viewer-context';

const LABELS: Record<KeyMomentKind, string> = {
  warning: 'Warning',
  firstDebris: 'Possible debris',
  peakRotation: 'Peak rotation',
};

const EXPLANATIONS: Record<AbsenceReason, string> = {
  pending: 'This storm’s analysis isn’t finished yet. You can watch the radar in the meantime.',
  'too-few-scans': 'Too few scans were archived along the track to name this moment.',
  'no-rotation':
    'No rotation was found along the track. The tornado may have been too small or too far from the radar.',
  'no-dual-pol': 'This radar had no dual polarization yet, so it couldn’t tell debris from rain.',
  'no-debris':
    'No scan showed possible debris. Debris can stay below the beam, so there may still have been some.',
  'before-warning-archive': 'Warning polygons are archived only from 2002 onward.',
  'no-warning': 'The archive holds no tornado warning polygon that covered this tornado.',
  'no-scan-at-warning': 'None of these scans is from the time when the warning was issued.',
};

interface KeyMomentChipsProps {
  /** Undefined until the chart has loaded. */
  keyMoments: LifeChart['keyMoments'] | undefined;
  onSelect: (timeMs: number) => void;
}

export function KeyMomentChips({ keyMoments, onSelect }: KeyMomentChipsProps) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {KEY_MOMENT_KINDS.map((kind) => {
          const moment: KeyMoment = keyMoments?.[kind] ?? { absenceReason: 'pending' };
          return 'timeMs' in moment ? (
            <MomentChip key={kind} kind={kind} timeMs={moment.timeMs} onSelect={onSelect} />
          ) : (
            <AbsentMomentChip key={kind} kind={kind} reason={moment.absenceReason} />
          );
        })}
      </ScrollView>
    </View>
  );
}

/** With their icons, the three chips need the width of a regular phone. */
function useHasIcons(): boolean {
  const { isNarrow, hasSidePanel } = useViewerLayout();
  return !isNarrow && !hasSidePanel;
}

interface MomentChipProps extends Pick<KeyMomentChipsProps, 'onSelect'> {
  kind: KeyMomentKind;
  timeMs: number;
}

function MomentChip({ kind, timeMs, onSelect }: MomentChipProps) {
  const { name: themeName, colors } = useTheme();
  const hasIcons = useHasIcons();
  const isSelected = useFrameState(
    ({ frames, selectedIndex }) =>
      frames.length > 0 && findFrameIndex(frames, timeMs) === selectedIndex,
  );
  const color = {
    warning: colors.danger,
    firstDebris: DEBRIS_TEXT_COLORS[themeName],
    peakRotation: colors.accent,
  }[kind];
  return (
    <Chip
      label={LABELS[kind]}
      leading={
        hasIcons && (
          <View style={[styles.dot, { backgroundColor: isSelected ? colors.page : color }]} />
        )
      }
      isSelected={isSelected}
      style={styles.chip}
      onPress={() => onSelect(timeMs)}
    />
  );
}

/** An outline in the moment's place, which explains its absence when tapped. */
function AbsentMomentChip({ kind, reason }: { kind: KeyMomentKind; reason: AbsenceReason }) {
  const hasIcons = useHasIcons();
  const [isExplaining, setIsExplaining] = useState(false);
  const title = `${LABELS[kind]}: ${reason === 'pending' ? 'not ready' : 'not available'}`;
  return (
    <>
      <Chip
        label={LABELS[kind]}
        aria-label={title}
        variant="unavailable"
        icon={hasIcons ? Info : undefined}
        style={styles.chip}
        onPress={() => setIsExplaining(true)}
      />
      <Sheet title={title} isOpen={isExplaining} onClose={() => setIsExplaining(false)}>
        <Text>{EXPLANATIONS[reason]}</Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: MARGIN.map },
  chip: { flexGrow: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
