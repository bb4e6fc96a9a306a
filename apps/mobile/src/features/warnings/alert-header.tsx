import type { Warning } from '@tornado/model/warning';
import { getWarningTitle } from '@tornado/model/warning-names';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { MARGIN, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { WarningIcon } from './warning-icon';
import { getWarningStyle } from './warning-style';

/** A longer title would take three or four lines of a phone at full size. */
const MAX_LARGE_TITLE_LENGTH = 24;

interface AlertHeaderProps {
  warning: Warning;
  onOpenList: () => void;
  onClose: () => void;
}

export function AlertHeader({ warning, onOpenList, onClose }: AlertHeaderProps) {
  const { fillColor, onFillColor: color } = getWarningStyle(warning);
  const title = getWarningTitle(warning);
  const titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';
  return (
    <View style={[styles.header, { backgroundColor: fillColor }]}>
      <WarningIcon event={warning.event} color={color} size={30} />
      <View style={styles.text}>
        <Text variant={titleVariant} role="heading" aria-level={2} style={{ color }}>
          {title}
        </Text>
        {warning.areaName ? (
          <Text variant="detail" numberOfLines={2} style={{ color }}>
            {warning.areaName}
          </Text>
        ) : null}
      </View>
      <Touchable aria-label="All warnings and watches" style={styles.button} onPress={onOpenList}>
        <List color={color} size={SIZE.icon} />
      </Touchable>
      <Touchable aria-label="Close" style={styles.button} onPress={onClose}>
        <X color={color} size={SIZE.icon} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg + SPACING.xxs,
    paddingBottom: SPACING.md,
    paddingLeft: MARGIN.page,
    paddingRight: SPACING.xxs,
  },
  text: { flex: 1, marginLeft: SPACING.md },
  button: { alignItems: 'center' },
});
