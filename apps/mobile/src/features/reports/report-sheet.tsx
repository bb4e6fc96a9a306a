import type { StormReport } from '@tornado/model/storm-report';
import { StyleSheet, View } from 'react-native';

import { FactList } from '../../ui/fact-list';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useViewerFormat, useViewerSession } from '../viewer/viewer-context';
import { getReportTitle } from './report-title';

interface ReportSheetProps {
  /** The sheet is closed while this is undefined. */
  report: StormReport | undefined;
  onClose: () => void;
}

export function ReportSheet({ report, onClose }: ReportSheetProps) {
  const { isLive } = useViewerSession().source;
  const format = useViewerFormat();
  return (
    <Sheet
      title={report ? getReportTitle(report, format) : ''}
      subtitle={[report?.locationName, report?.areaName].filter(Boolean).join(' · ')}
      isOpen={report !== undefined}
      onClose={onClose}
    >
      {report && (
        <View style={styles.details}>
          <FactList
            facts={{
              Time: format.formatTime(report.timeMs),
              'Reported by': report.sourceName,
              Method: describeMethod(report),
            }}
          />
          {report.remark ? <Text selectable>{report.remark}</Text> : null}
          <Text variant="detail" color="muted">
            Storm reports are preliminary. The time and place can be approximate.
            {!isLive && ' This one may have been received, or its remark written, days later.'}
          </Text>
        </View>
      )}
    </Sheet>
  );
}

function describeMethod({ isMeasured }: StormReport): string | null {
  if (isMeasured === null) return null;
  return isMeasured ? 'Measured' : 'Estimated';
}

const styles = StyleSheet.create({ details: { gap: SPACING.lg, paddingTop: SPACING.sm } });
