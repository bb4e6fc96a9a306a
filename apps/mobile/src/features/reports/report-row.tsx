import type { StormReport } from '@tornado/model/storm-report';

import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useViewerFormat } from '../viewer/viewer-context';
import { REPORT_STYLES } from './report-style';
import { getReportTitle } from './report-title';

export function ReportRow({ report, onPress }: { report: StormReport; onPress: () => void }) {
  const format = useViewerFormat();
  const { icon, color } = REPORT_STYLES[report.type];
  return (
    <ListRow
      leading={<Icon icon={icon} color={color} />}
      title={[getReportTitle(report, format), report.locationName].filter(Boolean).join(', ')}
      subtitle={[format.formatTime(report.timeMs), report.sourceName].filter(Boolean).join(' · ')}
      hasDivider
      onPress={onPress}
    />
  );
}
