import type { StormReport } from '@tornado/model/storm-report';
import type { MarkerSymbol } from '@tornado/render/overlay';
import { useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import type { Colors } from '../../ui/tokens';
import type { MapLayer } from '../viewer/map-layer';
import { REPORT_STYLES } from './report-style';

const SYMBOL_RADIUS = 11;
const ICON_SIZE = 24;
const ICON_SCALE = 0.58;
/** Where symbols would overlap, the earlier type is kept. */
const TYPES_BY_PRIORITY = ['tornado', 'hail', 'wind'] as const;

function createReportSymbol(type: StormReport['type'], colors: Colors): MarkerSymbol {
  const { color: colorName, iconPath } = REPORT_STYLES[type];
  const color = colors[colorName];
  return {
    radius: SYMBOL_RADIUS,
    draw(painter) {
      const { canvas, context } = painter;
      const path = context.resources.getOrCreate(`report-icon/${type}`, iconPath.length, () =>
        context.skia.Path.MakeFromSVGString(iconPath)!,
      );
      painter.drawCircle(SYMBOL_RADIUS, { color: colors.surface });
      painter.drawCircle(SYMBOL_RADIUS - 0.5, { color, width: 1 });
      canvas.save();
      canvas.scale(ICON_SCALE, ICON_SCALE);
      canvas.translate(-ICON_SIZE / 2, -ICON_SIZE / 2);
      painter.drawPath(path, { color, width: 1.3 }, ICON_SCALE);
      canvas.restore();
    },
  };
}

export function useReportLayer(
  reports: StormReport[],
  onSelect: (report: StormReport) => void,
): MapLayer {
  const { colors } = useTheme();
  return useMemo(() => {
    const markers = TYPES_BY_PRIORITY.flatMap((type) => {
      const symbol = createReportSymbol(type, colors);
      return reports
        .filter((report) => report.type === type)
        .map((report) => ({ id: report.id, position: report, symbol, isOptional: true }));
    });
    return {
      overlay: { markers },
      onPress: ({ markerId }) => {
        const report = reports.find(({ id }) => id === markerId);
        if (report) onSelect(report);
        return report !== undefined;
      },
    };
  }, [reports, colors, onSelect]);
}
