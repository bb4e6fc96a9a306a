import { readFileSync } from 'node:fs';

import { getRecordingPath, hasRecordings } from '@tornado/dev/recordings';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseS3Listing } from './s3-listing.ts';

const wrapListing = (elements) => `<ListBucketResult>${elements}</ListBucketResult>`;
const FIRST_PAGE = wrapListing(`
  <IsTruncated>true</IsTruncated><NextContinuationToken>007</NextContinuationToken>
  <Contents>
    <Key>a&amp;b</Key><ETag>&quot;1e5&quot;</ETag><LastModified>1970-01-01T00:00:01.000Z</LastModified>
  </Contents>`);

test('reads the objects and the continuation token of a page', () => {
  expect(parseS3Listing(FIRST_PAGE)).toEqual({
    objects: [{ key: 'a&b', etag: '1e5', lastModifiedMs: 1000 }],
    commonPrefixes: [],
    nextContinuationToken: '007',
  });
});

test('reads an empty listing', () => {
  expect(parseS3Listing(wrapListing('<IsTruncated>false</IsTruncated>')).objects).toEqual([]);
});

test.each([
  ['an error document', '<Error><Code>AccessDenied</Code></Error>'],
  ['a partial page with no continuation token', wrapListing('<IsTruncated>true</IsTruncated>')],
])('rejects %s', (_description, xml) => {
  expect(() => parseS3Listing(xml)).toThrow(FormatError);
});

test('rejects a page that is truncated at any point', () => {
  fc.assert(
    fc.property(fc.nat(FIRST_PAGE.length - 1), (length) => {
      expect(() => parseS3Listing(FIRST_PAGE.slice(0, length))).toThrow(FormatError);
    }),
  );
});

describe.skipIf(!hasRecordings)('recorded listings', () => {
  const parseRecording = (fileName) =>
    parseS3Listing(readFileSync(getRecordingPath('radar/s3-listings', fileName), 'utf8'));

  test('reads a day of volumes', () => {
    expect(parseRecording('level2_2024_12_14_KFTG.xml').objects[0]).toEqual({
      key: '2024/12/14/KFTG/KFTG20241214_000011_V06',
      etag: '1f80bd5a697888ed437b1cfcc1916171',
      lastModifiedMs: Date.parse('2024-12-14T00:09:02Z'),
    });
  });

  test('reads common prefixes', () => {
    expect(parseRecording('level3_FTG_N0B.xml').commonPrefixes).toEqual(
      [2022, 2023, 2024, 2025].map((year) => `FTG_N0B_${year}_`),
    );
  });
});
