import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './text';
import { MAX_FONT_SCALE } from './tokens';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  /** Limits both lines, for a heading that does not scroll away. */
  maxFontScale?: number;
  titleProps?: Omit<TextProps, 'children'>;
}

/** A title above an optional muted subtitle. It fills the remaining width of a row. */
export function TitleBlock({
  title,
  subtitle,
  maxFontScale = MAX_FONT_SCALE.content,
  titleProps,
}: TitleBlockProps) {
  return (
    <View style={styles.block}>
      <Text maxFontSizeMultiplier={maxFontScale} {...titleProps}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" color="muted" maxFontSizeMultiplier={maxFontScale}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1 } });
