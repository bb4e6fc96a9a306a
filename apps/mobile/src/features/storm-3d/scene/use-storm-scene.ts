import { buildElevatedPoints } from '@tornado/render/volume/elevated-points';
import { LabelImages } from '@tornado/render/volume/label-images';
import { buildColumnLines } from '@tornado/render/volume/rotation-column';
import { RADAR_ORIGIN } from '@tornado/science/gridding/radar-plane';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useRenderContext } from '../../map/use-render-context';
import type { MapLayer } from '../../viewer/map-layer';
import { useColorTable } from '../../viewer/use-color-table';
import { useViewerFormat, useViewerState } from '../../viewer/viewer-context';
import { listCoverageNotes } from '../controls/coverage-notes';
import { applyDrift, getSectionLineAt } from '../grid-view';
import { useVolumePicture } from '../storm-3d-context';
import { buildRingLabel, buildSectionDashes, buildSectionHandles } from './annotations';
import { getHeightTicks } from './height-ticks';
import type { StormScene } from './storm-scene';
import { useGroundMap } from './use-ground-map';

/** Names a ring, so that a selection carries over to the next scan. */
export interface RingSelection {
  columnIndex: number;
  tiltDeg: number;
}

/** Null until the first grid has loaded. Call it inside a Storm3dProvider, under the dark theme. */
export function useStormScene(layers: MapLayer[], selection?: RingSelection): StormScene | null {
  const picture = useVolumePicture();
  const gridView = useViewerState((state) => state.view.gridView);
  const format = useViewerFormat();
  const renderContext = useRenderContext();
  const images = useMemo(() => new LabelImages(renderContext, PixelRatio.get()), [renderContext]);
  const site = useViewerState((state) => state.site);
  const box = picture?.reflectivity.box;
  const ground = useGroundMap(box, layers, images);
  // A change of another layer must not project and upload thousands of flashes again.
  const selectPointOverlays = useShallow((allLayers: MapLayer[]) =>
    allLayers.map(({ overlay }) => overlay).filter(({ pointSets }) => pointSets?.length),
  );
  const pointOverlays = selectPointOverlays(layers);
  const elevatedPoints = useMemo(
    () => (box ? pointOverlays.flatMap((overlay) => buildElevatedPoints(site, box, overlay)) : []),
    [site, box, pointOverlays],
  );
  const reflectivityTable = useColorTable('REF');
  const colorTable = useColorTable(picture?.colorGrid?.product ?? 'REF');

  return useMemo(() => {
    if (!picture || !gridView) return null;
    const { reflectivity, colorGrid } = picture;
    const columns = gridView.showsRotation ? picture.columns : [];
    const selectedRing =
      selection &&
      columns[selection.columnIndex]?.find((ring) => ring.tiltDeg === selection.tiltDeg);
    const sectionLine = getSectionLineAt(gridView, reflectivity.timeMs);
    return {
      reflectivity: { grid: reflectivity, colorTable: reflectivityTable },
      colorField: colorGrid && { grid: colorGrid, colorTable },
      thresholdDbz: gridView.thresholdDbz,
      groundLines: ground.lines,
      lines: [
        ...elevatedPoints,
        ...(sectionLine ? [buildSectionDashes(sectionLine)] : []),
        ...columns.flatMap((column) => buildColumnLines(column, selectedRing)),
      ],
      labels: [
        ...(sectionLine ? buildSectionHandles(sectionLine, images) : []),
        ...(selectedRing ? [buildRingLabel(selectedRing, images, format)] : []),
        ...ground.labels,
      ],
      driftOffset: applyDrift(RADAR_ORIGIN, gridView, reflectivity.timeMs),
      columns,
      selectedRing,
      sectionLine,
      rulerTicks: getHeightTicks(format.unitSystem).map(({ heightM, label }) => ({
        heightM,
        image: images.getTextImage(label),
      })),
      coverageNotes: listCoverageNotes(picture, gridView.colorProduct, (heightM) =>
        format.formatBeamHeight(heightM),
      ),
      attribution: ground.attribution,
    };
  }, [
    picture,
    gridView,
    reflectivityTable,
    colorTable,
    ground,
    elevatedPoints,
    selection,
    images,
    format,
  ]);
}
