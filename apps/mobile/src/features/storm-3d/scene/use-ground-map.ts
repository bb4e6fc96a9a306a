import type { GridBox } from '@tornado/model/grid';
import {
  buildOverlayLines,
  buildStateLines,
  isNearBox,
  projectToGround,
  selectTowns,
} from '@tornado/render/volume/ground-map';
import type { LabelImages } from '@tornado/render/volume/label-images';
import type { SceneLabel } from '@tornado/render/volume/volume-scene';
import { getPlaneDistanceM } from '@tornado/science/gridding/radar-plane';
import { useMemo } from 'react';

import { useLocation } from '../../../services/use-location';
import { COLORS } from '../../../ui/tokens';
import type { MapLayer } from '../../viewer/map-layer';
import { useViewerState } from '../../viewer/viewer-context';
import { useRoads } from './use-roads';

/** The lines and place names on the ground of `box`, with the outlines of the map's `layers`. */
export function useGroundMap(box: GridBox | undefined, layers: MapLayer[], images: LabelImages) {
  const site = useViewerState((state) => state.site);
  const ownPosition = useLocation().position;
  const { roads, attribution } = useRoads(site, box);
  const stateLines = useMemo(() => (box ? [buildStateLines(site, box)] : []), [site, box]);
  const overlayLines = useMemo(
    () =>
      layers.flatMap(({ overlay, isScreenOnly }) =>
        buildOverlayLines(site, overlay).map((lineSet) => ({ ...lineSet, isScreenOnly })),
      ),
    [site, layers],
  );
  const lines = useMemo(
    () => [
      ...roads,
      ...stateLines,
      ...overlayLines.filter((shape) => box && isNearBox(shape, box)),
    ],
    [roads, stateLines, overlayLines, box],
  );

  const labels = useMemo((): SceneLabel[] => {
    if (!box) return [];
    const markers = [
      ...(ownPosition
        ? [
            {
              position: projectToGround(site, ownPosition),
              image: images.getOwnPositionImage(),
              isScreenOnly: true,
            },
          ]
        : []),
      {
        position: projectToGround(site, site),
        image: images.getPlaceImage(site.id, COLORS.dark.accent),
        isOptional: true,
        isOccludable: true,
      },
    ].filter(({ position }) => getPlaneDistanceM(box, position) < box.widthM / 2);
    const towns = selectTowns(site, box).map(({ name, position }) => ({
      position,
      image: images.getPlaceImage(name),
      isOptional: true,
      isOccludable: true,
    }));
    return [...markers, ...towns];
  }, [site, box, ownPosition, images]);

  return useMemo(() => ({ lines, labels, attribution }), [lines, labels, attribution]);
}
