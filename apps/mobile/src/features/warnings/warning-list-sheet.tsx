import type { Warning } from '@tornado/model/warning';
import { getWarningTitle } from '@tornado/model/warning-names';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../ui/list-row';
import { Sheet, SheetList } from '../../ui/sheet';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { StaleFeedBanner } from '../feeds/stale-feed-banner';
import type { FeedState } from '../feeds/use-feed';
import { useViewerFormat } from '../viewer/viewer-context';
import { MissingWarnings } from './missing-warnings';
import { WarningIcon } from './warning-icon';
import { getWarningStyle } from './warning-style';

interface WarningListSheetProps {
  isOpen: boolean;
  feed: FeedState<unknown>;
  warnings: Warning[];
  warningsInView: Warning[];
  onSelect: (warning: Warning) => void;
  onClose: () => void;
}

export function WarningListSheet({
  isOpen,
  feed,
  warnings,
  warningsInView,
  onSelect,
  onClose,
}: WarningListSheetProps) {
  const themeName = useTheme().name;
  const { formatTime } = useViewerFormat();

  const renderRow = ({ item: warning, index }: { item: Warning; index: number }) => {
    const startsGroup = index === 0 || index === warningsInView.length;
    return (
      <>
        {startsGroup && (
          <Text variant="label" color="muted" role="heading" aria-level={3} style={styles.heading}>
            {index < warningsInView.length ? 'In view' : 'Elsewhere'}
          </Text>
        )}
        <ListRow
          title={getWarningTitle(warning)}
          subtitle={[
            `Until ${formatTime(warning.expiryTimeMs)}`,
            warning.areaName || warning.issuerName,
          ].join(' · ')}
          leading={
            <WarningIcon
              event={warning.event}
              color={getWarningStyle(warning).lineColors[themeName]}
            />
          }
          hasDivider={!startsGroup}
          onPress={() => onSelect(warning)}
        />
      </>
    );
  };

  return (
    <Sheet title="Warnings and watches" layout="list" isOpen={isOpen} onClose={onClose}>
      <StaleFeedBanner feed={feed} subject="warnings" />
      <SheetList
        data={[...new Set([...warningsInView, ...warnings])]}
        keyExtractor={({ id }) => id}
        renderItem={renderRow}
        ListEmptyComponent={
          <MissingWarnings feed={feed}>
            <StateView
              state="empty"
              title="No warnings"
              message="No tornado, severe thunderstorm or flash flood warning is listed anywhere in the country."
            />
          </MissingWarnings>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md } });
