import type { MomentBundle } from '@tornado/model/saved-moment-bundle';
import type { StormReport } from '@tornado/model/storm-report';
import { useMemo, useState } from 'react';

import { useTheme } from '../../ui/theme';
import { createFlashOverlay, groupFlashesByAge } from '../lightning/flash-overlay';
import { LightningNotice } from '../lightning/lightning-notice';
import { ReportSheet } from '../reports/report-sheet';
import { createReportLayer } from '../reports/use-report-layer';
import type { MapLayer } from '../viewer/map-layer';

/** Returns the `layers` and `notices` that add a bundle's outlines, reports and lightning to a `Viewer`. */
export function useBundleFeatures({ overlays, reports, lightning }: MomentBundle) {
  const { colors } = useTheme();
  const [selectedReport, setSelectedReport] = useState<StormReport>();
  const ageGroups = useMemo(
    () => groupFlashesByAge(lightning?.blocks ?? [], lightning?.mapTimeMs ?? 0),
    [lightning],
  );
  const layers = useMemo(
    (): MapLayer[] => [
      ...overlays.map((overlay) => ({ overlay })),
      { overlay: createFlashOverlay(ageGroups), bundleContent: { lightning } },
      createReportLayer(reports ?? [], colors, setSelectedReport),
    ],
    [overlays, ageGroups, lightning, reports, colors],
  );

  return {
    layers,
    notices: (
      <>
        {lightning && (
          <LightningNotice
            status={lightning.isComplete ? 'complete' : 'partial'}
            flashCount={ageGroups.flat().length}
          />
        )}
        <ReportSheet report={selectedReport} onClose={() => setSelectedReport(undefined)} />
      </>
    ),
  };
}
