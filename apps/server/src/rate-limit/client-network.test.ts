import { expect, test } from 'vitest';

import { getClientNetwork } from './client-network.ts';

test.each([
  ['192.0.2.7', '192.0.2.7'],
  ['::ffff:192.0.2.7', '192.0.2.7'],
  ['2001:db8:1:2:aaaa:bbbb:cccc:dddd', '2001:db8:1:2::'],
  ['not-an-address', 'unknown'],
])('%s counts as %s', (ip, expectedNetwork) => {
  expect(getClientNetwork({ ip })).toBe(expectedNetwork);
});
