import { FormatError } from '@tornado/model/problem';
import { expect, it } from 'vitest';

import { parseDirectoryIndex } from './directory-index.ts';

const formatRow = (name, time) =>
  `<tr><td><a href="${name}">${name}</a></td><td align="right">${time}  </td></tr>`;

it('orders the numbered files by their UTC time', () => {
  const html = [
    formatRow('sn.0000', '01-Jan-2027 00:03'),
    formatRow('sn.0250', '31-Dec-2026 23:58'),
    formatRow('sn.last', '01-Jan-2027 00:03'),
  ].join('\n');

  expect(parseDirectoryIndex(html)).toEqual([
    { fileName: 'sn.0250', modifiedTimeMs: Date.parse('2026-12-31T23:58Z') },
    { fileName: 'sn.0000', modifiedTimeMs: Date.parse('2027-01-01T00:03Z') },
  ]);
});

it('rejects a page that is not an index', () => {
  expect(() => parseDirectoryIndex('<html>Maintenance</html>')).toThrow(FormatError);
});

it('rejects an impossible time', () => {
  expect(() => parseDirectoryIndex(formatRow('sn.0001', '99-Jan-2027 00:03'))).toThrow('sn.0001');
});
