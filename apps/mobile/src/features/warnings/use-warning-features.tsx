import type { StormReport } from '@tornado/model/storm-report';
import {
  isWatch,
  selectActiveWarnings,
  selectWarningsAt,
  type Warning,
} from '@tornado/model/warning';
import { getMetersPerPoint } from '@tornado/render/camera';
import { useMemo, useState } from 'react';

import { useStoredValue } from '../../services/use-stored-value';
import { useTheme } from '../../ui/theme';
import { ReportSheet } from '../reports/report-sheet';
import { useReportLayer } from '../reports/use-report-layer';
import type { MapLayer } from '../viewer/map-layer';
import { useViewerSession } from '../viewer/viewer-context';
import { WARNING_LAYERS_PREFERENCE } from './layer-preferences';
import { useItemsAtMapTime } from './use-map-time';
import { useWarningSelection } from './use-warning-selection';
import { WarningBanner } from './warning-banner';
import { WarningLayerOptions } from './warning-layer-options';
import { createWarningOverlay, findTappedWarning } from './warning-overlay';
import type { WarningSource } from './warning-source';

const TAP_TOLERANCE_POINTS = 14;

/** Returns the `layers`, `banner` and `layerOptions` that add warnings and reports to a `Viewer`. */
export function useWarningFeatures(source: WarningSource) {
  'use memo';
  const [visibleLayers] = useStoredValue(WARNING_LAYERS_PREFERENCE);
  const selection = useWarningSelection();
  const [selectedReport, setSelectedReport] = useState<StormReport>();

  const warnings = useItemsAtMapTime((timeMs, isNow) => {
    const {
      history = [],
      warnings: { value: versions = [] },
    } = source;
    const warningsInForce = isNow
      ? selectActiveWarnings(versions, timeMs)
      : selectWarningsAt([...history, ...versions], timeMs);
    return warningsInForce.filter(
      (warning) => visibleLayers[isWatch(warning) ? 'watches' : 'warnings'],
    );
  });
  const reports = (visibleLayers.reports && source.reports.value) || [];
  const warningLayer = useWarningLayer(warnings, selection.openWarning);
  const reportLayer = useReportLayer(reports, setSelectedReport);

  return {
    selection,
    layers: useMemo(() => [warningLayer, reportLayer], [warningLayer, reportLayer]),
    layerOptions: <WarningLayerOptions source={source} />,
    banner: (
      <>
        <WarningBanner source={source} selection={selection} onSelectReport={setSelectedReport} />
        <ReportSheet report={selectedReport} onClose={() => setSelectedReport(undefined)} />
      </>
    ),
  };
}

function useWarningLayer(warnings: Warning[], onSelect: (warning: Warning) => void): MapLayer {
  const { camera } = useViewerSession();
  const themeName = useTheme().name;
  return useMemo(
    () => ({
      overlay: createWarningOverlay(warnings, themeName),
      onPress: ({ position }) => {
        const toleranceM = TAP_TOLERANCE_POINTS * getMetersPerPoint(camera.get());
        const warning = findTappedWarning(warnings, position, toleranceM);
        if (warning) onSelect(warning);
        return warning !== undefined;
      },
    }),
    [warnings, themeName, camera, onSelect],
  );
}
