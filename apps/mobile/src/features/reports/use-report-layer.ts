import { selectReportsAt, type MapReport, type StormReport } from '@tornado/model/storm-report';
import { MS_PER_HOUR } from '@tornado/model/units';
import type { MapMarker, MarkerSymbol } from '@tornado/render/overlay';
import { useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import type { Colors } from '../../ui/tokens';
import type { MapLayer } from '../viewer/map-layer';
import { useItemsAtMapTime } from '../warnings/use-map-time';
import { REPORT_STYLES } from './report-style';

const MAX_RECENT_AGE_MS = MS_PER_HOUR;
const MIN_OLDER_REPORT_ZOOM = 7.5;
const SYMBOL_RADIUS = 11;
const ICON_SIZE = 24;
const ICON_SCALE = 0.58;
/** Where symbols would overlap, the earlier type is kept. */
const TYPES_BY_PRIORITY = ['tornado', 'hail', 'wind'] as const;

function createReportSymbol(
  type: StormReport['type'],
  color: string,
  fillColor: string,
): MarkerSymbol {
  const { iconPath } = REPORT_STYLES[type];
  return {
    radius: SYMBOL_RADIUS,
    draw(painter) {
      const { canvas, context } = painter;
      const path = context.resources.getOrCreate(`report-icon/${type}`, iconPath.length, () =>
        context.skia.Path.MakeFromSVGString(iconPath)!,
      );
      painter.drawCircle(SYMBOL_RADIUS, { color: fillColor });
      painter.drawCircle(SYMBOL_RADIUS - 0.5, { color, width: 1 });
      canvas.save();
      canvas.scale(ICON_SCALE, ICON_SCALE);
      canvas.translate(-ICON_SIZE / 2, -ICON_SIZE / 2);
      painter.drawPath(path, { color, width: 1.3 }, ICON_SCALE);
      canvas.restore();
    },
  };
}

function createMarkers(reports: MapReport[], colors: Colors, isRecent: boolean): MapMarker[] {
  return TYPES_BY_PRIORITY.flatMap((type) => {
    const color = colors[isRecent ? REPORT_STYLES[type].color : 'muted'];
    const symbol = createReportSymbol(type, color, colors.surface);
    const minZoom = isRecent ? 0 : MIN_OLDER_REPORT_ZOOM;
    return reports
      .filter((report) => report.type === type && report.isRecent === isRecent)
      .map((report) => ({ id: report.id, position: report, symbol, minZoom, isOptional: true }));
  });
}

/** The reports at the map's time. */
export function useReportLayer(
  allReports: StormReport[],
  onSelect: (report: StormReport) => void,
): MapLayer {
  const { colors } = useTheme();
  const reports = useItemsAtMapTime((timeMs) => selectReportsAt(allReports, timeMs));
  const recentReports = useItemsAtMapTime((timeMs) =>
    reports.filter((report) => timeMs - report.timeMs < MAX_RECENT_AGE_MS),
  );

  return useMemo(() => {
    const recentReportSet = new Set(recentReports);
    const mapReports = reports.map((report) => ({
      ...report,
      isRecent: recentReportSet.has(report),
    }));
    return createReportLayer(mapReports, colors, onSelect);
  }, [reports, recentReports, colors, onSelect]);
}

/** Older reports are grey, so that an earlier storm's tornado is not taken for the current one. */
export function createReportLayer(
  reports: MapReport[],
  colors: Colors,
  onSelect: (report: StormReport) => void,
): MapLayer {
  return {
    overlay: {
      markers: [...createMarkers(reports, colors, true), ...createMarkers(reports, colors, false)],
    },
    bundleContent: { reports },
    onPress: ({ markerId }) => {
      const report = reports.find(({ id }) => id === markerId);
      if (report) onSelect(report);
      return report !== undefined;
    },
  };
}
