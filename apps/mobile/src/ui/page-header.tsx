import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { MaxFontScaleContext } from './max-font-scale';
import { TitleBlock } from './title-block';
import { MAX_FONT_SCALE, SIZE, SPACING } from './tokens';
import { useScreenFit } from './use-screen-fit';

export interface PageHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a back button and uses the smaller title of a pushed screen. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function PageHeader({ title, subtitle, onBack, trailing }: PageHeaderProps) {
  const { isNarrow, isShort } = useScreenFit();
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" variant="floating" onPress={onBack} />}
      <MaxFontScaleContext value={MAX_FONT_SCALE.control}>
        <TitleBlock
          title={title}
          subtitle={subtitle}
          titleProps={{
            role: 'heading',
            variant: onBack || isNarrow || isShort ? 'title' : 'display',
          }}
        />
        {trailing}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});
