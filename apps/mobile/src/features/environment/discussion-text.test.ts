import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { expect, test } from 'vitest';

import { extractDiscussionBody } from './discussion-text';

test('a text in an unknown layout is kept whole', () => {
  expect(extractDiscussionBody('SUMMARY...Hail.')).toBe('SUMMARY...Hail.');
});

test.skipIf(!hasRecordings)('a recorded text runs from its areas to its signature', () => {
  const text = readFileSync(getRecordingPath('feeds/text/SWOMCD_20240325.txt'), 'utf8');
  expect(extractDiscussionBody(text)).toMatch(/^Areas affected.*DISCUSSION.*03\/25\/2024$/s);
});
