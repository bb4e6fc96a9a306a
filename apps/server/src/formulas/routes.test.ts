import { decodeCrossSection } from '@tornado/model/cross-section';
import { getFormulaQuery } from '@tornado/model/formula-api';
import { getCrossSectionPath } from '@tornado/model/grid-api';
import { decodePatch } from '@tornado/model/patch';
import { getFormulaSummaryPath } from '@tornado/model/radar-api';
import pg from 'pg';
import { afterAll, expect, it } from 'vitest';

import { readError, startRadarBackend } from '../../test/radar-backend.ts';

const LINE = { start: { eastM: 0, northM: 0 }, end: { eastM: 4000, northM: 0 } };

// Each radial is: below threshold, range folded, then REF 10 and 50, VEL ∓20, ZDR 1 and 12.
const backend = await startRadarBackend();
afterAll(backend.stop);
const { headers } = await backend.createSession('ultra');
const site = backend.addSite();
const [scan] = await backend.listScans(site);
const address = {
  ...site,
  ...scan,
  motion: { headingDeg: 0, speedMps: 0 },
  cutCount: 2,
  cutIndex: 0,
};

const createProduct = (expression) => ({
  expression,
  colorTable: { stops: [{ value: 0 }, { value: 100 }] },
});
const getPath = (expression, changes = {}) =>
  scan.getPatchPath({ product: getFormulaQuery(createProduct(expression)), ...changes });
const fetchBytes = async (path) => (await backend.request(path, headers)).bytes();

function listValues({ codes, scale, offset }) {
  const valueCodes = [...new Set(codes)].filter((code) => code >= 2 && code < 255);
  return valueCodes.map((code) => (code - offset) / scale).sort((first, second) => first - second);
}

const ROUTES = [
  ['patch', getPath('REF')],
  ['summary', getFormulaSummaryPath(address, 'REF')],
  ['cross-section', getCrossSectionPath(address, createProduct('REF'), LINE)],
];

it.each(['full', 'az345-390_km0-20'])(
  'evaluates both sweeps of a split cut in region %s',
  async (region) => {
    const patch = decodePatch(await fetchBytes(getPath('ref + ZDR × abs(VEL) ÷ 10', { region })));
    expect(listValues(patch)).toEqual([12, 74]);
  },
);

it('averages the values of an overview cell', async () => {
  expect(
    listValues(decodePatch(await fetchBytes(getPath('REF + 1', { region: 'overview' })))),
  ).toEqual([31]);
});

it('summarises the values of a cut', async () => {
  const response = await backend.request(getFormulaSummaryPath(address, 'REF * ZDR'), headers);
  expect((await response.json()).ranges.full).toEqual({ min: 10, max: 600 });
});

it('serves a cross-section of a formula', async () => {
  const path = getCrossSectionPath(address, createProduct('REF + VEL / 4'), LINE);
  expect(listValues(decodeCrossSection(await fetchBytes(path)))).toEqual([5, 55]);
});

it.each(ROUTES)('caches a %s privately', async (_, path) => {
  const response = await backend.request(path, headers);
  expect(response.headers.get('cache-control')).toBe('private, max-age=31536000, immutable');
});

it.each(ROUTES)('refuses a %s below Ultra, even once it is cached', async (_, path) => {
  await fetchBytes(path);
  for (const lowerHeaders of [{}, (await backend.createSession('pro')).headers]) {
    expect(await readError(await backend.request(path, lowerHeaders))).toEqual({
      status: 403,
      code: 'tier-required',
    });
  }
});

it('names the token of an invalid formula', async () => {
  const response = await backend.request(getPath('CC*foo'), headers);
  expect([response.status, (await response.json()).message]).toEqual([
    400,
    expect.stringContaining('Unknown token: foo'),
  ]);
});

it.each([
  ['an input that the scan lacks', getPath('REF * CC'), 404],
  ['an input that the cut lacks', getPath('ZDR', { cutIndex: 1 }), 404],
  ['a cross-section without inputs', getCrossSectionPath(address, createProduct('CC'), LINE), 404],
  ['a formula that is too long', getPath(`${'('.repeat(2000)}REF`), 400],
  ['a reversed range', getPath('REF').replace('min=0', 'min=200'), 400],
  ['a range that is not finite', getPath('REF').replace('max=100', 'max=Infinity'), 400],
])('rejects %s', async (_, path, expectedStatus) => {
  expect((await backend.request(path, headers)).status).toBe(expectedStatus);
});

it('limits each user to 600 evaluations a minute', async () => {
  const busyHeaders = (await backend.createSession('ultra')).headers;
  const client = new pg.Client(backend.environment.DATABASE_URL);
  await client.connect();
  await client.query('delete from rate_limit_counters');
  await backend.request(getPath('REF + 102'), busyHeaders);
  await client.query('update rate_limit_counters set request_count = 600');
  await client.end();

  const getStatus = async (expression, userHeaders) =>
    (await backend.request(getPath(expression), userHeaders)).status;
  expect(await getStatus('REF + 103', busyHeaders)).toBe(429);
  expect(await getStatus('REF + 102', busyHeaders)).toBe(200);
  expect(await getStatus('REF + 103', headers)).toBe(200);
});
