import type { SectionLine } from '@tornado/model/cross-section';
import type { LabelImages } from '@tornado/render/volume/label-images';
import { RING_COLORS, type ColumnRing } from '@tornado/render/volume/rotation-column';
import type { LineSet, SceneLabel } from '@tornado/render/volume/volume-scene';
import { interpolatePoint } from '@tornado/science/gridding/radar-plane';

import type { Format } from '../../settings/use-format';

const DASH_COUNT = 24;
const DASH_FRACTION = 0.55;
const SECTION_STROKES = [
  { color: '#0A0F1680', width: 3 },
  { color: '#F2F6FA', width: 1.5 },
];

export function buildRingLabel(ring: ColumnRing, images: LabelImages, format: Format): SceneLabel {
  const height = format.formatBeamHeight(ring.center.heightM);
  const text = `${format.formatVelocity(ring.deltaVMps)} · ${height}`;
  return {
    position: ring.center,
    clearanceM: ring.outerRadiusM,
    image: images.getTextImage(text, RING_COLORS[ring.kind]),
  };
}

export function buildSectionDashes({ start, end }: SectionLine): LineSet {
  const paths = Array.from({ length: DASH_COUNT }, (_, index) =>
    [index, index + DASH_FRACTION].map((position) => ({
      ...interpolatePoint(start, end, position / DASH_COUNT),
      heightM: 0,
    })),
  );
  return { paths, strokes: SECTION_STROKES, isUnfaded: true, isScreenOnly: true };
}

export function buildSectionHandles(
  { start, end }: SectionLine,
  images: LabelImages,
): SceneLabel[] {
  return [
    { position: { ...start, heightM: 0 }, image: images.getHandleImage('A'), isScreenOnly: true },
    { position: { ...end, heightM: 0 }, image: images.getHandleImage('B'), isScreenOnly: true },
  ];
}
