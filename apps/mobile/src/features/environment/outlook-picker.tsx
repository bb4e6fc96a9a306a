import { OUTLOOK_PRODUCTS, type Outlook, type OutlookProduct } from '@tornado/model/outlook';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/icon';
import { SegmentedControl } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { FeedState } from '../feeds/use-feed';
import { useFormat, type Format } from '../settings/use-format';
import { DAY_NAMES, KIND_NAMES } from './outlook-text';

const KINDS = [
  { kind: 'tornado', description: 'The chance of a tornado, and how strong it could be' },
  { kind: 'categorical', description: 'Tornadoes, hail and wind together, in five levels' },
] as const;

interface OutlookPickerProps {
  title: string;
  product: OutlookProduct;
  outlook: FeedState<Outlook>;
  onChange: (product: OutlookProduct) => void;
}

export function OutlookPicker({ title, product, outlook, onChange }: OutlookPickerProps) {
  const styles = useStyles();
  const status = describeStatus(outlook, useFormat());
  const [isOpen, setIsOpen] = useState(false);

  function selectProduct(selectedProduct: OutlookProduct) {
    onChange(selectedProduct);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        testID="outlook-picker"
        accessibilityHint="Chooses the outlook and day"
        style={styles.pill}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.text}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={status.color}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {status.text}
          </Text>
        </View>
        <Icon icon={ChevronDown} color="muted" size={SIZE.smallIcon} />
      </Touchable>
      <Sheet
        title="Outlooks"
        subtitle="From the Storm Prediction Center"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {KINDS.map(({ kind, description }) => (
          <View key={kind} style={styles.kind}>
            <View>
              <Text variant="bodyStrong">{KIND_NAMES[kind]}</Text>
              <Text variant="detail" color="muted">
                {description}
              </Text>
            </View>
            <SegmentedControl
              label={KIND_NAMES[kind]}
              options={OUTLOOK_PRODUCTS.filter((option) => option.kind === kind).map(({ day }) => ({
                value: day,
                label: DAY_NAMES[day],
              }))}
              value={kind === product.kind ? product.day : undefined}
              onChange={(day) => selectProduct({ kind, day })}
            />
          </View>
        ))}
      </Sheet>
    </>
  );
}

function describeStatus({ value, freshness }: FeedState<Outlook>, format: Format) {
  if (freshness === 'unavailable') return { text: 'Unavailable', color: 'caution' } as const;
  if (!value) return { text: 'Loading', color: 'muted' } as const;
  const issued = `Issued ${format.formatTimeWithZone(value.issueTimeMs)}`;
  if (freshness === 'stale') return { text: `Stale · ${issued}`, color: 'caution' } as const;
  return { text: `SPC · ${issued}`, color: 'muted' } as const;
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1, paddingBottom: 2 },
  kind: { gap: SPACING.sm, paddingVertical: SPACING.sm },
}));
