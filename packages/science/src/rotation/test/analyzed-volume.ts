import { readFileOrChunks } from '@tornado/dev/inspect/read-input';
import { getRecordingPath } from '@tornado/dev/recordings';
import { decodeLevel2 } from '@tornado/formats/level2/decode';
import { findSite } from '@tornado/model/sites';
import type { Volume } from '@tornado/model/volume';

import { dealiasVolume } from '../../dealias/dealias.ts';
import { detectRotation } from '../detect-rotation.ts';

/** Message 1 files store no position, so it comes from the site named in `relativePath`. */
export async function readRecordedVolume(relativePath: string): Promise<Volume> {
  const { volume } = await decodeLevel2(readFileOrChunks(getRecordingPath('radar', relativePath)));
  return { ...volume, antenna: volume.antenna ?? findSite(/K[A-Z]{3}/.exec(relativePath)[0]) };
}

export function analyzeVolume({ sweeps, antenna }: Volume) {
  return detectRotation(sweeps, dealiasVolume(sweeps).fields, antenna);
}
