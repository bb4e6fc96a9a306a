import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from './text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  titleProps?: Omit<TextProps, 'children'>;
}

/** A title above an optional muted subtitle. It fills the remaining width of a row. */
export function TitleBlock({ title, subtitle, titleProps }: TitleBlockProps) {
  return (
    <View style={styles.block}>
      <Text {...titleProps}>{title}</Text>
      {subtitle ? (
        <Text variant="detail" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1 } });
