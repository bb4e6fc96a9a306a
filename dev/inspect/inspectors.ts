import { FormatError } from '@tornado/model/problem';

import type { Inspector } from './inspector.ts';
import { level2Inspector } from './level2.ts';
import { level3Inspector } from './level3.ts';
import { palInspector } from './pal.ts';
import { readFileOrChunks } from './read-input.ts';
import { soundingInspector } from './sounding.ts';

/** The first inspector that accepts a file describes it. */
const INSPECTORS: Inspector[] = [soundingInspector, palInspector, level2Inspector, level3Inspector];

export async function inspectPath(inputPath: string, includesGates: boolean): Promise<object> {
  const request = { inputPath, includesGates, bytes: readFileOrChunks(inputPath) };
  if (request.bytes.length === 0) throw new FormatError('The file is empty');

  const inspector = INSPECTORS.find((candidate) => candidate.canInspect(request));
  if (!inspector) {
    const formatNames = INSPECTORS.map(({ formatName }) => formatName).join(', ');
    throw new FormatError(`Unsupported file format; expected one of: ${formatNames}`);
  }
  return inspector.inspect(request);
}
