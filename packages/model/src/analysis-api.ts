import { z } from 'zod';

import {
  getCutPath,
  getRevisionPath,
  type CutAddress,
  type RevisionAddress,
  type ScanDetail,
} from './radar-api.ts';
import { rotationFrameSchema } from './rotation.ts';
import { sourcedStormMotionSchema } from './storm-motion.ts';

/** No frames means that nothing could be searched, which differs from a frame without markers. */
export const scanRotationSchema = z.object({ frames: z.array(rotationFrameSchema) });

/** `motion` is null when no source has one: unknown is not stationary. */
export const scanStormMotionSchema = z.object({ motion: sourcedStormMotionSchema.nullable() });

/** The rotation found in cuts 0 to `address.cutIndex`, so the URL stays valid as a volume grows. */
export function getRotationPath(address: CutAddress): string {
  return `${getCutPath(address)}/rotation`;
}

export function getMeltingLayerPath(address: CutAddress): string {
  return `${getCutPath(address)}/melting-layer`;
}

export function getStormMotionPath(address: RevisionAddress): string {
  return `${getRevisionPath(address)}/storm-motion`;
}

export function findLastVelocityCutIndex({ cuts }: ScanDetail): number | undefined {
  return cuts.findLast((cut) => 'VEL' in cut.sweepTimesMs)?.cutIndex;
}
