// Plane geometry of line segments. A fraction is a position along one: 0 at its start, 1 at its end.
import { clamp } from '@tornado/model/clamp';

import type { Box, Point } from './camera.ts';

export interface Segment {
  start: Point;
  end: Point;
}

export function listSegments(points: readonly Point[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index]!, end }));
}

export function getSegmentLength({ start, end }: Segment): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getSegmentBox({ start, end }: Segment, margin = 0): Box {
  return {
    minX: Math.min(start.x, end.x) - margin,
    minY: Math.min(start.y, end.y) - margin,
    maxX: Math.max(start.x, end.x) + margin,
    maxY: Math.max(start.y, end.y) + margin,
  };
}

/** Exact at fractions 0 and 1, so that consecutive segments share their vertex. */
export function getPointAt({ start, end }: Segment, fraction: number): Point {
  return {
    x: start.x * (1 - fraction) + end.x * fraction,
    y: start.y * (1 - fraction) + end.y * fraction,
  };
}

export function getNearestPoint(point: Point, segment: Segment): Point {
  const { start, end } = segment;
  const dotProduct =
    (point.x - start.x) * (end.x - start.x) + (point.y - start.y) * (end.y - start.y);
  return getPointAt(segment, clamp(dotProduct / getSegmentLength(segment) ** 2 || 0, 0, 1));
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getSegmentLength({ start: point, end: getNearestPoint(point, segment) });
}

function getCrossProduct(first: Segment, second: Segment): number {
  return (
    (first.end.x - first.start.x) * (second.end.y - second.start.y) -
    (first.end.y - first.start.y) * (second.end.x - second.start.x)
  );
}

/** 0 for parallel segments and 1 for perpendicular ones. */
export function getAngleSine(first: Segment, second: Segment): number {
  return (
    Math.abs(getCrossProduct(first, second)) / getSegmentLength(first) / getSegmentLength(second)
  );
}

/** The fraction of `segment` at which `other` meets it; undefined if it does not, or is parallel. */
export function findIntersection(segment: Segment, other: Segment): number | undefined {
  const offset = { start: segment.start, end: other.start };
  const denominator = getCrossProduct(segment, other);
  const fraction = getCrossProduct(offset, other) / denominator;
  const otherFraction = getCrossProduct(offset, segment) / denominator;
  const isOnBoth = fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1;
  return isOnBoth ? fraction : undefined;
}

/** Cuts `segment` at the vertical lines `xs` and the horizontal lines `ys`. */
export function splitSegment(segment: Segment, xs: number[], ys: number[]): Segment[] {
  const { start, end } = segment;
  const fractions = [
    ...xs.map((x) => (x - start.x) / (end.x - start.x)),
    ...ys.map((y) => (y - start.y) / (end.y - start.y)),
  ].filter((fraction) => fraction > 0 && fraction < 1);
  if (fractions.length === 0) return [segment];
  fractions.sort((first, second) => first - second);
  return listSegments([start, ...fractions.map((fraction) => getPointAt(segment, fraction)), end]);
}
