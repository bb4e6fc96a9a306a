import path from 'node:path';

import { parseLevelList } from '@tornado/formats/soundings/level-list';
import { cleanProfile, isProfileTruncated } from '@tornado/science/sounding/clean-profile';
import { computeIndices } from '@tornado/science/sounding/indices';

import type { Inspector, InspectRequest } from './inspector.ts';

export const soundingInspector: Inspector = {
  formatName: 'sounding levels (.json)',
  canInspect: ({ inputPath }) => path.extname(inputPath).toLowerCase() === '.json',
  inspect: inspectSounding,
};

function inspectSounding({ bytes }: InspectRequest) {
  const levels = cleanProfile(parseLevelList(new TextDecoder().decode(bytes)));
  return {
    ...computeIndices(levels),
    levelCount: levels.length,
    isTruncated: isProfileTruncated(levels),
  };
}
