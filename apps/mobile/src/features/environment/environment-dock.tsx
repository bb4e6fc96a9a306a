import type { Discussion, Outlook, OutlookProduct } from '@tornado/model/outlook';
import type { Warning } from '@tornado/model/warning';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { Chip } from '../../ui/chip';
import { createThemedStyles } from '../../ui/theme';
import { MARGIN, SPACING } from '../../ui/tokens';
import type { FeedState } from '../feeds/use-feed';
import { ENVIRONMENT_LAYERS_PREFERENCE } from './layer-preferences';
import { OutlookSummary } from './outlook-summary';
import { RiskScale } from './risk-scale';
import type { ItemFeed } from './use-environment-feeds';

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
            onPress={() => setLayers({ ...layers, [key]: !layers[key] })}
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

const useStyles = createThemedStyles((colors) => ({
  dock: { backgroundColor: colors.surface },
  chips: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  chip: { flexGrow: 1 },
  areaList: { paddingHorizontal: MARGIN.page },
}));
