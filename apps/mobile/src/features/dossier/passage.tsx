import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const MAX_UNFOLDED_LENGTH = 450;
const FOLDED_LINE_COUNT = 4;

interface PassageProps {
  text: string;
  source: string;
  /** Marks the text as the source's own words. */
  isQuotation?: boolean;
}

/** Text with its source. A long one starts folded. */
export function Passage({ text, source, isQuotation = false }: PassageProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isFoldable = text.length > MAX_UNFOLDED_LENGTH;
  const isFolded = isFoldable && !isExpanded;
  return (
    <View style={[styles.passage, isQuotation && styles.quotation]}>
      <Text
        selectable={!isFolded}
        numberOfLines={isFolded ? FOLDED_LINE_COUNT : undefined}
        style={styles.text}
      >
        {isFolded ? text.replaceAll('\n\n', ' ') : text}
      </Text>
      <View style={styles.footer}>
        <Text variant="caption" color="muted" style={styles.source}>
          {source}
        </Text>
        {isFoldable && (
          <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
            <Text variant="label" color="accent">
              {isExpanded ? 'Show less' : 'Read all'}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: {
    marginTop: SPACING.xxs,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.line,
  },
  passage: { gap: SPACING.xxs },
  text: { lineHeight: 22 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  source: { flex: 1 },
}));
