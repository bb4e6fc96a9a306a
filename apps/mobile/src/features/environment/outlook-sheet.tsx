import type { LatLon } from '@tornado/model/geo';
import { getOutlookTextPath, type Outlook } from '@tornado/model/outlook';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { FactList } from '../../ui/fact-list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import type { FeedState } from '../feeds/use-feed';
import { useFormat } from '../settings/use-format';
import { WarningText } from '../warnings/warning-text';
import { AreaKey } from './area-key';
import { INTENSITY_LEVELS, RISK_LEVELS, selectLevels, selectUnknownAreas } from './outlook-levels';
import { describePosition, explainOutlook } from './outlook-text';

interface OutlookSheetProps {
  title: string;
  outlook: FeedState<Outlook>;
  /** Where the map was tapped. */
  position?: LatLon;
  isOpen: boolean;
  onClose: () => void;
}

export function OutlookSheet({ title, outlook, position, isOpen, onClose }: OutlookSheetProps) {
  const { formatDateTime } = useFormat();
  const { value, freshness } = outlook;
  return (
    <Sheet
      title={title}
      subtitle={value && `Issued ${formatDateTime(value.issueTimeMs)}`}
      isOpen={isOpen && value !== undefined}
      onClose={onClose}
    >
      {value && (
        <View style={styles.sections}>
          {freshness === 'stale' && (
            <Banner tone="caution" message="Stale: a newer outlook may have been issued." />
          )}
          {position && (
            <FactList facts={{ 'Where you tapped': describePosition(value, position) }} />
          )}
          <OutlookLegend outlook={value} />
          <FactList
            facts={{
              From: formatDateTime(value.startTimeMs),
              Until: formatDateTime(value.expiryTimeMs),
            }}
          />
          <WarningText textPath={getOutlookTextPath(value)} />
        </View>
      )}
    </Sheet>
  );
}

function OutlookLegend({ outlook }: { outlook: Outlook }) {
  const theme = useTheme();
  const { kind, areas } = outlook;
  return (
    <View style={styles.legend}>
      {selectLevels(RISK_LEVELS[kind], areas).map(({ label, meaning, colors }) => (
        <LegendRow key={label} text={meaning} stroke={{ color: colors[theme.name] }} isFilled />
      ))}
      {selectLevels(INTENSITY_LEVELS, areas).map(({ label, meaning, hatches }) => (
        <LegendRow
          key={label}
          text={meaning}
          stroke={{ color: theme.colors.muted, width: 1 }}
          hatches={hatches}
        />
      ))}
      {selectUnknownAreas(kind, areas).map(({ name }, index) => (
        <LegendRow key={index} text={name} stroke={{ color: theme.colors.text, width: 2 }} />
      ))}
      {outlook.isIntensityMissing && (
        <Text variant="detail" color="muted">
          {explainOutlook(outlook)}
        </Text>
      )}
    </View>
  );
}

function LegendRow({ text, ...keyProps }: { text: string } & ComponentProps<typeof AreaKey>) {
  return (
    <View style={styles.row}>
      <AreaKey {...keyProps} />
      <Text variant="detail" style={styles.rowText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, paddingTop: SPACING.sm },
  legend: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowText: { flex: 1 },
});
