import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import type { Circulation, RotationFrame } from '@tornado/model/rotation';
import { followRotation } from '@tornado/science/life-chart/follow-rotation';
import {
  createRotationPasses,
  summarizeCirculation,
} from '@tornado/science/life-chart/rotation-passes';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';

import { IconButton } from '../../ui/icon-button';
import { useStormMotion } from '../storm-motion/use-storm-motion';
import { createRotationQuery } from '../viewer/frames/scan-queries';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';
import { LifeChart } from './life-chart';

function combineResults(results: UseQueryResult<{ frames: RotationFrame[] }>[]) {
  return {
    framesByScan: results.map(({ data }) => data?.frames),
    loadedCount: results.filter(({ data }) => data).length,
  };
}

/** The life chart of one couplet, followed on the phone through the viewer's loaded volumes. */
export function CoupletChart({ couplet }: { couplet: Circulation }) {
  const { source, viewerStore } = useViewerSession();
  const siteId = useViewerState((state) => state.site.id);
  const scans = useFrameState((state) => state.scans);
  const { motion = null } = useStormMotion();
  const { framesByScan, loadedCount } = useQueries({
    queries: scans.map((scan) => createRotationQuery(source, siteId, scan)),
    combine: combineResults,
  });

  const samples = useMemo(() => {
    const passes = scans.flatMap(({ detail }, index) =>
      detail ? createRotationPasses(detail, framesByScan[index] ?? []) : [],
    );
    const seed = { timeMs: couplet.timeMs, rotation: summarizeCirculation(couplet) };
    return followRotation(passes, seed, motion);
  }, [scans, framesByScan, couplet, motion]);

  const [firstScan, lastScan] = [scans[0], scans.at(-1)];
  if (!firstScan || !lastScan) return null;
  return (
    <LifeChart
      title={
        loadedCount < scans.length
          ? `This couplet · ${loadedCount} of ${scans.length} scans`
          : 'This couplet, by height'
      }
      span={{ startTimeMs: firstScan.startTimeMs, endTimeMs: lastScan.startTimeMs }}
      samples={samples}
      trailing={
        <IconButton
          icon={X}
          label="Close life chart"
          onPress={() => viewerStore.setState({ chartedCouplet: null })}
        />
      }
    />
  );
}
