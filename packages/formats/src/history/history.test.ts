import { hasRecordings } from '@tornado/dev/recordings';
import { readHistoryFile } from '@tornado/dev/weather/history/recorded-files';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { parseDamageLines } from './damage-lines.ts';
import { parseHurdat, parseHurdatListing } from './hurdat.ts';
import { parseSpcTornadoes } from './spc-tornadoes.ts';
import { parseStormEvents, parseStormEventsListing, STORM_EVENT_COLUMNS } from './storm-events.ts';

const SPC_HEADER = 'om,yr,date,time,tz,st,mag,inj,fat,slat,slon,elat,elon,len,wid,ns,sg';
const zipCsv = (...lines) => zipSync({ 'torn.csv': Buffer.from(lines.join('\n')) });

describe('parseSpcTornadoes', () => {
  const parseRows = (...rows) => parseSpcTornadoes(zipCsv(SPC_HEADER, ...rows));

  it('reads times as CST in summer too', () => {
    const { items } = parseRows('1,1980,1980-06-03,19:30:00,3,NE,3,0,0,41,-98,41.1,-98,7,50,1,1');
    expect(items[0].startTimeMs).toBe(Date.parse('1980-06-04T01:30Z'));
  });

  it('counts a tornado once and lists the states of its segments', () => {
    const { items } = parseRows(
      '1,1980,1980-06-03,19:50:00,3,IA,3,0,0,41,-96,41,-95,7,50,2,2',
      '1,1980,1980-06-03,19:30:00,3,NE,3,0,0,41,-97,41,-95,14,50,2,1',
      '1,1980,1980-06-03,19:30:00,3,NE,3,0,0,0,0,0,0,0,0,2,-9',
    );
    expect(items).toMatchObject([{ states: ['NE', 'IA'] }]);
  });

  it('reads an unrecorded end point, rating and width as missing', () => {
    const { items } = parseRows('1,2017,2017-06-03,19:30:00,3,NE,-9,0,0,41,-98,0.0,0.0,1,0,1,1');
    expect(items[0]).toMatchObject({
      path: [{ lat: 41, lon: -98 }],
      magnitude: null,
      widthM: null,
    });
  });

  it('reports a malformed row and keeps the others', () => {
    const { items, problems } = parseRows(
      '1,1980,someday,19:30:00,3,NE,3,0,0,41,-98,0,0,7,50,1,1',
      '2,1980,1980-06-03,19:30:00,3,NE,3,0,0,41,-98,0,0,7,50,1,1',
    );
    expect([items.length, problems.length]).toEqual([1, 1]);
  });

  it.skipIf(!hasRecordings).each([
    [147, /,1974-04-0[34],/],
    [349, /,2011-04-2[5-8],/],
  ])('finds %i tornadoes in the real rows that match %s', (expectedCount, datePattern) => {
    const [header, ...rows] = readHistoryFile('spc/1950-2022_torn.csv.gz')
      .toString()
      .split(/\r?\n/);
    const { items } = parseSpcTornadoes(
      zipCsv(header, ...rows.filter((row) => datePattern.test(row))),
    );
    expect(items).toHaveLength(expectedCount);
  });

  it('reads an infinite count as missing', () => {
    const { items } = parseRows('1,1980,1980-06-03,19:30:00,3,NE,3,0,1e999,41,-98,0,0,7,50,1,1');
    expect(items[0].deathCount).toBeNull();
  });

  it('refuses an archive that expands past the limit', () => {
    const bytes = Buffer.from(zipSync({ 'torn.csv': Buffer.from(SPC_HEADER) }, { level: 0 }));
    // The uncompressed size in the central directory.
    bytes.writeUInt32LE(1e9, bytes.lastIndexOf('PK\x01\x02') + 24);
    expect(() => parseSpcTornadoes(bytes)).toThrow('expands past');
  });

  it('names the columns that a changed format lacks', () => {
    expect(() => parseSpcTornadoes(zipCsv(SPC_HEADER.replace('mag', 'rating')))).toThrow(
      /columns mag/,
    );
  });
});

describe('parseStormEvents', () => {
  function parseRow(overrides) {
    const row = {
      EVENT_TYPE: 'Tornado',
      BEGIN_YEARMONTH: '201106',
      BEGIN_DAY: '1',
      BEGIN_TIME: '5',
      CZ_TIMEZONE: 'CST-6',
      BEGIN_LAT: '42',
      BEGIN_LON: '-92',
      ...overrides,
    };
    const line = STORM_EVENT_COLUMNS.map((column) => row[column] ?? '').join();
    return parseStormEvents(Buffer.from(`${STORM_EVENT_COLUMNS.join()}\r\n${line}\r\n`)).items[0];
  }

  it.each([
    ['CST-6', '06:05'],
    ['EST-5', '05:05'],
    ['CDT', '05:05'],
    ['MST', '07:05'],
  ])('reads 00:05 %s as %s UTC', (zone, expectedTime) => {
    expect(parseRow({ CZ_TIMEZONE: zone }).startTimeMs).toBe(
      Date.parse(`2011-06-01T${expectedTime}Z`),
    );
  });

  it.each(['UNK', 'CST-4294967296'])('does not guess the unknown time zone %s', (zone) => {
    expect(parseRow({ CZ_TIMEZONE: zone })).toBeUndefined();
  });

  it('skips other kinds of event', () => {
    expect(parseRow({ EVENT_TYPE: 'Hail' })).toBeUndefined();
  });

  it('restores line breaks and damaged apostrophes', () => {
    const { eventNarrative } = parseRow({
      EVENT_NARRATIVE: 'The townï¿½ï¿½ï¿½s|silo fell.||It lifted.',
    });
    expect(eventNarrative).toBe('The town’s silo fell.\n\nIt lifted.');
  });
});

describe('listings', () => {
  it('chooses the latest revision of a Storm Events year', () => {
    const names = ['20250520', '20240101'].map(
      (stamp) => `StormEvents_details-ftp_v1.0_d1999_c${stamp}.csv.gz`,
    );
    expect(parseStormEventsListing(names.join('\n'))).toEqual([{ year: 1999, fileName: names[0] }]);
  });

  it('chooses the latest HURDAT2 issue by year before month', () => {
    const html =
      'hurdat2-1851-2025-021026.txt hurdat2-1851-2025-112325.txt hurdat2-1851-2024-040425.txt';
    expect(parseHurdatListing(html)).toEqual([
      { basin: 'atlantic', fileName: 'hurdat2-1851-2025-021026.txt' },
    ]);
  });
});

describe('parseHurdat', () => {
  const FIX = '19000909, 0200, L, HU, 29.1N,  95.1W, 120, -999, -999';

  it('reads a landfall fix with no pressure', () => {
    const [cyclone] = parseHurdat(`AL011900,   UNNAMED,   1,\n${FIX}\n`).items;
    expect(cyclone).toEqual({
      id: 'AL011900',
      name: null,
      fixes: [
        {
          timeMs: Date.parse('1900-09-09T02:00Z'),
          lat: 29.1,
          lon: -95.1,
          status: 'HU',
          isLandfall: true,
          windKt: 120,
          pressureHpa: null,
        },
      ],
    });
  });

  it.each([
    ['date', FIX.replace('0909', '9999')],
    ['position', FIX.replace('29.1', '1.2.3')],
  ])('reports a fix with an impossible %s', (_, line) => {
    expect(parseHurdat(`AL011900,   UNNAMED,   1,\n${line}\n`).problems).toHaveLength(1);
  });

  it('does not backtrack through a long run of spaces', () => {
    expect(() => parseHurdat(`AL011900,${' '.repeat(1e6)}!`)).toThrow(FormatError);
  });

  it('rejects a file that ends inside a storm', () => {
    expect(() => parseHurdat(`AL011900,   UNNAMED,   2,\n${FIX}\n`)).toThrow(FormatError);
  });
});

it('rejects the error body that the damage survey service sends with HTTP 200', () => {
  expect(() => parseDamageLines({ error: { code: 400 } })).toThrow(FormatError);
});

it.each([
  ['SPC archives', (text) => parseSpcTornadoes(Buffer.from(text))],
  ['SPC rows', (text) => parseSpcTornadoes(zipCsv(SPC_HEADER, text))],
  [
    'Storm Events rows',
    (text) => parseStormEvents(Buffer.from(`${STORM_EVENT_COLUMNS.join()}\n${text}`)),
  ],
  ['HURDAT2 files', parseHurdat],
  ['damage lines', (text) => parseDamageLines({ features: [{ properties: text }] })],
])('arbitrary %s give no record, and no error but FormatError', (_, parseText) => {
  function listItems(text) {
    try {
      return parseText(text).items;
    } catch (error) {
      if (error instanceof FormatError) return [];
      throw error;
    }
  }
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), (text) => {
      expect(listItems(text)).toEqual([]);
    }),
  );
});
