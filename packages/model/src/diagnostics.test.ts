import { expect, test } from 'vitest';

import { redactErrorDetail } from './diagnostics.ts';

test.each([
  ['No mailbox for a.b+c@mail.example.com', 'No mailbox for [email]'],
  ['No data at 35.3395,-97.4867', 'No data at [number],[number]'],
  ['[GET] "https://example.com/shares/abc?lat=35": 500', '[GET] "[url]": 500'],
  ['Share 3b241101-e2bb-4255-8caf-4136c566a962 failed', 'Share [id] failed'],
  ['Bearer eyJhbGc.eyJzdWI.c2ln', 'Bearer [token]'],
  ['at drawMap (https://example.com/js/app-1f.js:12:345)', 'at drawMap (app-1f.js:12:345)'],
])('redacts %s', (detail, expectedDetail) => {
  expect(redactErrorDetail(detail)).toBe(expectedDetail);
});

test('the result fits the limit even when redaction lengthens it', () => {
  expect(redactErrorDetail('1.5 '.repeat(2000))).toHaveLength(4000);
});
