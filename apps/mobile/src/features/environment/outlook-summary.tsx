import type { Outlook, OutlookProduct } from '@tornado/model/outlook';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { MARGIN, MAX_FONT_SCALE, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { FeedState } from '../feeds/use-feed';
import { explainOutlook, getOutlookHeadline } from './outlook-text';
import { usePendingStart } from './use-pending-start';

interface OutlookSummaryProps {
  product: OutlookProduct;
  outlook: FeedState<Outlook>;
  onOpenOutlook: () => void;
}

export function OutlookSummary({ product, outlook, onOpenOutlook }: OutlookSummaryProps) {
  const pendingStart = usePendingStart(outlook.value);
  const { headline, detail } = summarizeOutlook(product, outlook, pendingStart);
  return (
    <Touchable
      testID="outlook-summary"
      style={styles.summary}
      onPress={outlook.value ? onOpenOutlook : () => void outlook.refetchValue()}
    >
      <View style={styles.summaryText}>
        <Text variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {headline}
        </Text>
        <Text variant="detail" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
          {detail}
        </Text>
      </View>
      <Icon icon={outlook.value ? ChevronRight : RotateCw} color="muted" size={SIZE.smallIcon} />
    </Touchable>
  );
}

function summarizeOutlook(
  product: OutlookProduct,
  { value, freshness }: FeedState<Outlook>,
  pendingStart: string | undefined,
) {
  // Only a fresh outlook can show that there is no risk.
  if (value?.areas.length === 0 && freshness === 'stale') {
    return {
      headline: 'Can’t update this outlook',
      detail: 'The last one had no risk areas, but a newer one may have been issued.',
    };
  }
  if (value) {
    return {
      headline: getOutlookHeadline(product, value, pendingStart),
      detail: explainOutlook(value),
    };
  }
  if (freshness === 'loading')
    return { headline: 'Loading the outlook', detail: 'From the Storm Prediction Center.' };
  return {
    headline: 'Can’t load this outlook',
    detail: 'An empty map does not mean there is no risk. Tap to try again.',
  };
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingLeft: MARGIN.page,
    paddingRight: MARGIN.map,
  },
  // Room for two lines of detail, so that the map keeps its size between outlooks.
  summaryText: { flex: 1, minHeight: 60, gap: 2 },
});
