import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Chip } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { OVERLAY_TEXT_PROPS } from '../storm-3d/controls/overlay-text';
import { useViewerSession } from '../viewer/viewer-context';
import type { Coverage } from './coverage';

export type LightningStatus = Coverage | 'loading' | 'beforeArchive' | 'outOfView';

const PROBLEM_MESSAGES: Partial<Record<LightningStatus, string>> = {
  partial: 'Gap in lightning data. Some flashes may be missing.',
  none: 'No lightning data for this time. There may still be lightning.',
  beforeArchive: 'Satellite lightning records start in 2018.',
  outOfView: 'The lightning satellites don’t cover this radar.',
};

const EXPLANATIONS = [
  'Each dot is a flash in the 10 minutes up to this frame. The newest are large and bright, and they fade in 2-minute steps.',
  'Satellites see flashes in clouds as well as strikes to the ground, and can’t tell them apart. They miss some, can be several miles off, and report a minute or two late.',
  'They measure no height, so 3D draws every flash at one typical level.',
];

export function LightningNotice({
  status,
  flashCount,
}: {
  status: LightningStatus;
  flashCount: number;
}) {
  const { is3d } = useViewerSession();
  const [isOpen, setIsOpen] = useState(false);
  const problemMessage = PROBLEM_MESSAGES[status];
  // A chip would cover the storm.
  const isCaption = is3d && flashCount > 0;

  return (
    <>
      {problemMessage && <Banner tone="caution" icon={ZapOff} message={problemMessage} />}
      {isCaption && (
        <View testID="lightning-status" style={styles.caption}>
          <Text {...OVERLAY_TEXT_PROPS} color="muted">
            Lightning height is illustrative
          </Text>
        </View>
      )}
      {!isCaption && (!problemMessage || flashCount > 0) && (
        <Chip
          testID="lightning-status"
          variant="floating"
          icon={Zap}
          label={describeCount(status, flashCount)}
          style={styles.chip}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        title="Satellite lightning"
        subtitle="From NOAA’s GOES satellites, within this radar’s range"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.paragraphs}>
          {EXPLANATIONS.map((text) => (
            <Text key={text}>{text}</Text>
          ))}
        </View>
      </Sheet>
    </>
  );
}

function describeCount(status: LightningStatus, flashCount: number): string {
  if (status === 'loading') return 'Loading lightning';
  if (flashCount === 0) return 'No flashes seen in 10 min';
  return `${flashCount.toLocaleString('en-US')} ${flashCount === 1 ? 'flash' : 'flashes'} in 10 min`;
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
  caption: { alignItems: 'flex-end', pointerEvents: 'none' },
  paragraphs: { gap: SPACING.md },
});
