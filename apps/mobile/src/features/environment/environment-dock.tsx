import type { Discussion, Outlook, OutlookProduct } from '@tornado/model/outlook';
import type { Warning } from '@tornado/model/warning';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { MARGIN, MAX_FONT_SCALE, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import type { FeedState } from '../feeds/use-feed';
import { ENVIRONMENT_LAYERS_PREFERENCE } from './layer-preferences';
import { RISK_LEVELS } from './outlook-levels';
import { explainOutlook, getOutlookHeadline } from './outlook-text';
import type { ItemFeed } from './use-environment-feeds';
import { usePendingStart } from './use-pending-start';

const SIDE_PANEL_WIDTH = 372;

interface EnvironmentDockProps {
  product: OutlookProduct;
  outlook: FeedState<Outlook>;
  watches: ItemFeed<Warning>;
  discussions: ItemFeed<Discussion>;
  isSidePanel: boolean;
  /** Only a side panel has room for it. */
  areaList: ReactNode;
  onOpenOutlook: () => void;
}

export function EnvironmentDock(props: EnvironmentDockProps) {
  const styles = useStyles();
  const { top, right } = useSafeAreaInsets();
  const [layers, setLayers] = useBestEffortStoredValue(ENVIRONMENT_LAYERS_PREFERENCE);
  const chips = [
    { key: 'outlook', label: 'Outlook' },
    { key: 'watches', label: appendCount('Watches', props.watches) },
    { key: 'discussions', label: appendCount('Discussions', props.discussions) },
  ] as const;
  const sidePanelStyle = { width: SIDE_PANEL_WIDTH + right, paddingTop: top, paddingRight: right };

  const controls = (
    <>
      <RiskScale kind={props.product.kind} />
      <OutlookSummary
        product={props.product}
        outlook={props.outlook}
        onOpenOutlook={props.onOpenOutlook}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips.map(({ key, label }) => (
          <Chip
            key={key}
            label={label}
            icon={layers[key] ? Check : undefined}
            isOn={layers[key]}
            style={styles.chip}
            onPress={() =>
              setLayers({ ...layers, [key]: !layers[key] })
            }
          />
        ))}
      </ScrollView>
    </>
  );

  if (!props.isSidePanel) return <View style={styles.dock}>{controls}</View>;
  return (
    <View style={[styles.dock, sidePanelStyle]}>
      <ScrollView>
        {controls}
        <View style={styles.areaList}>{props.areaList}</View>
      </ScrollView>
    </View>
  );
}

/** Only a fresh feed can show that there are none. */
function appendCount(name: string, { items, freshness }: ItemFeed<unknown>): string {
  return items.length > 0 || freshness === 'fresh' ? `${name} ${items.length}` : name;
}

function RiskScale({ kind }: Pick<OutlookProduct, 'kind'>) {
  const styles = useStyles();
  const themeName = useTheme().name;
  return (
    <View aria-hidden style={styles.scale}>
      {RISK_LEVELS[kind].map(({ name, colors }) => (
        <View key={name} style={styles.level}>
          <View style={[styles.bar, { backgroundColor: colors[themeName] }]} />
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

function OutlookSummary({
  product,
  outlook,
  onOpenOutlook,
}: Pick<EnvironmentDockProps, 'product' | 'outlook' | 'onOpenOutlook'>) {
  const styles = useStyles();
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

const useStyles = createThemedStyles((colors) => ({
  dock: { backgroundColor: colors.surface },
  scale: { flexDirection: 'row', gap: 1 },
  level: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { height: 5, alignSelf: 'stretch' },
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
  chips: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  chip: { flexGrow: 1 },
  areaList: { paddingHorizontal: MARGIN.page },
}));
