import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { TitleBlock } from './title-block';
import { SIZE, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';
import { useScreenFit } from './use-screen-fit';

/** With large text, a longer value moves under the title. */
const MAX_SHORT_VALUE_LENGTH = 6;

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Shown before the text, for example a thumbnail. */
  leading?: ReactNode;
  /** Shown after the text. A row with `onPress` defaults to a chevron; `null` hides it. */
  trailing?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  value,
  hasDivider,
  style,
  ...props
}: ListRowProps) {
  'use memo';
  const styles = useStyles();
  const isValueBelow = useScreenFit().isNarrow && (value?.length ?? 0) > MAX_SHORT_VALUE_LENGTH;
  const rowStyle = [styles.row, hasDivider && styles.divider, style];
  const content = (
    <>
      {icon && <Icon icon={icon} color="muted" />}
      {leading}
      <TitleBlock
        title={title}
        subtitle={isValueBelow ? [subtitle, value].filter(Boolean).join('\n') : subtitle}
      />
      {value && !isValueBelow ? (
        <Text color="muted" isTabular style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!props.onPress)
    return (
      <View testID={props.testID} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} style={rowStyle}>
      {content}
      {trailing === undefined && <Icon icon={ChevronRight} color="muted" size={SIZE.smallIcon} />}
    </Touchable>
  );
}

/** One option of a single-choice list. */
export function OptionRow({
  isSelected,
  ...props
}: Omit<ListRowProps, 'trailing'> & { isSelected: boolean }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      {...props}
      trailing={
        <View style={styles.check}>{isSelected && <Icon icon={Check} color="accent" />}</View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZE.mainButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.line },
  value: { maxWidth: '50%', textAlign: 'right' },
  check: { width: SIZE.icon },
}));
