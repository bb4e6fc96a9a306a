import type { TextSpan } from '@tornado/model/formula/syntax';
import { Text } from 'react-native';

import { createThemedStyles } from '../../../ui/theme';

/** Uses React Native's own Text, which inherits the font of the input around it. */
export function UnderlinedText({ text, span }: { text: string; span: TextSpan | undefined }) {
  const styles = useStyles();
  if (!span) return <Text>{text}</Text>;
  return (
    <Text>
      {text.slice(0, span.startIndex)}
      <Text testID="underlined-token" style={styles.token}>
        {text.slice(span.startIndex, span.endIndex)}
      </Text>
      {text.slice(span.endIndex)}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  token: { color: colors.danger, textDecorationLine: 'underline' },
}));
