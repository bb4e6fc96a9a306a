import type { StormReport } from '@tornado/model/storm-report';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { isWatch, type Warning } from '@tornado/model/warning';
import { WARNING_ADVICE, WARNING_EVENT_NAMES } from '@tornado/model/warning-names';
import { isInsidePolygons } from '@tornado/science/polygons';
import FileText from 'lucide-react-native/icons/file-text';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { StyleSheet, View } from 'react-native';

import { useLocation } from '../../services/use-location';
import { Button } from '../../ui/button';
import { FactList } from '../../ui/fact-list';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { StaleFeedBanner } from '../feeds/stale-feed-banner';
import { ReportRow } from '../reports/report-row';
import type { Format } from '../settings/use-format';
import { useViewerFormat, useViewerSession } from '../viewer/viewer-context';
import { useStatusTimeMs } from './use-map-time';
import { WarningProgress } from './warning-progress';
import type { WarningSource } from './warning-source';

const MAX_REPORT_COUNT = 2;
/** The report that prompted a warning comes shortly before it. */
const REPORT_LEAD_TIME_MS = 15 * MS_PER_MINUTE;

interface AlertDetailsProps {
  source: WarningSource;
  warning: Warning;
  isInForce: boolean;
  onSelectReport: (report: StormReport) => void;
  onOpenText: () => void;
  onZoom: () => void;
}

export function AlertDetails({
  source,
  warning,
  isInForce,
  onSelectReport,
  onOpenText,
  onZoom,
}: AlertDetailsProps) {
  const { isLive } = useViewerSession().source;
  const format = useViewerFormat();
  const timeMs = useStatusTimeMs();
  const noun = isWatch(warning) ? 'watch' : 'warning';
  const hazards = describeHazards(warning, format);
  const reports = (source.reports.value ?? [])
    .filter((report) => report.timeMs >= warning.issueTimeMs - REPORT_LEAD_TIME_MS)
    .filter((report) => report.timeMs <= Math.min(timeMs, warning.expiryTimeMs))
    .filter((report) => !isWatch(warning) && isInsidePolygons(report, warning.polygons))
    .slice(0, MAX_REPORT_COUNT);

  return (
    <View style={styles.details}>
      <StaleFeedBanner feed={source.warnings} subject="warnings" />
      {!isInForce && <Text variant="heading">{`This ${noun} has ended.`}</Text>}
      {isInForce && isLive && <Advice warning={warning} noun={noun} />}
      <WarningProgress warning={warning} isInForce={isInForce} />
      <FactList
        facts={{
          Type: WARNING_EVENT_NAMES[warning.event],
          'PDS tag': formatPdsStatus(warning.isPds),
          'Issued by': warning.issuerName,
          Hazards: hazards,
        }}
      />
      <View>
        {reports.map((report) => (
          <ReportRow key={report.id} report={report} onPress={() => onSelectReport(report)} />
        ))}
        {warning.textIds.length > 0 && (
          <ListRow
            icon={FileText}
            title={`Full ${noun} text`}
            subtitle={`${warning.startTimeMs > warning.issueTimeMs ? 'Updated' : 'Issued'} ${format.formatTime(warning.startTimeMs)}`}
            hasDivider
            onPress={onOpenText}
          />
        )}
        <Button
          label={`Zoom to ${noun}`}
          icon={ScanSearch}
          variant="neutral"
          style={styles.button}
          onPress={onZoom}
        />
      </View>
    </View>
  );
}

export function Advice({ warning, noun }: { warning: Warning; noun: string }) {
  const { position } = useLocation();
  const { action, detail } = WARNING_ADVICE[warning.event];
  const isUserInside = position && isInsidePolygons(position, warning.polygons);
  return (
    <View style={styles.advice}>
      <Text variant="heading">{isUserInside ? `You’re in this ${noun}. ${action}` : action}</Text>
      <Text color="muted">{detail}</Text>
    </View>
  );
}

export function formatPdsStatus(isPds: boolean | null): string {
  if (isPds === null) return 'Unknown';
  return isPds ? 'Particularly dangerous' : 'Not set';
}

function describeHazards({ hailDiameterM, windGustMps }: Warning, format: Format): string {
  return [
    hailDiameterM && `Hail to ${format.formatQuantity('precipitation', hailDiameterM)}`,
    windGustMps && `Gusts to ${format.formatSpeed(windGustMps)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  details: { gap: SPACING.lg, paddingTop: SPACING.lg },
  advice: { gap: SPACING.xxs },
  button: { marginTop: SPACING.sm },
});
