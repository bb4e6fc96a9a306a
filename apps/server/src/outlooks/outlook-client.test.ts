import { expect, test } from 'vitest';

import { fetchOutlooks } from './outlook-client.ts';

const GEOMETRY = {
  type: 'Polygon',
  coordinates: JSON.parse('[[[-98,35],[-97,35],[-97,36],[-98,35]]]'),
};
const PERIOD = { VALID: '202605131200', EXPIRE: '202605141200' };

function createLayerFile(label: string, issueTime: string): Buffer {
  const properties = { ...PERIOD, DN: 2, ISSUE: issueTime, LABEL: label, LABEL2: '' };
  return Buffer.from(JSON.stringify({ features: [{ geometry: GEOMETRY, properties }] }));
}

test.each([
  ['202605121731', false, ['0.02', 'CIG1']],
  ['202605120600', true, ['0.02']],
])(
  'beside probabilities issued at 1730Z, an intensity file issued at %s gives isIntensityMissing=%s',
  async (intensityIssueTime, isIntensityMissing, expectedLabels) => {
    const getBytes = (url: string) =>
      Promise.resolve(
        url.includes('cigtorn')
          ? createLayerFile('CIG1', intensityIssueTime)
          : createLayerFile('0.02', '202605121730'),
      );
    const outlooks = await fetchOutlooks({
      httpClient: { getBytes },
      settings: { SPC_OUTLOOK_URL: '' },
    });
    expect(outlooks.find(({ day, kind }) => day === 2 && kind === 'tornado')).toMatchObject({
      isIntensityMissing,
      areas: expectedLabels.map((label) => ({ label })),
    });
  },
);
