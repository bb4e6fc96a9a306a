// What a user types, imports or sends to the server, and what the device stores.
import { convertPal } from '@tornado/formats/pal/convert';
import { decodePal } from '@tornado/formats/pal/parse';
import { suggestProduct } from '@tornado/formats/pal/products';
import { writePal } from '@tornado/formats/pal/write';
import { getColorTable } from '@tornado/model/color-tables';
import { parseFormula } from '@tornado/model/formula/parse';
import { parsePatchRegion } from '@tornado/model/patch-window';
import { formatRefreshToken, parseRefreshToken } from '@tornado/server/accounts/refresh-token';
import { createKeyedHasher } from '@tornado/server/keyed-hash';

import { parseDisplayValue } from '../../../apps/mobile/src/features/colors/editor/display-values.ts';
import {
  advanceSessionAge,
  parseCachedSession,
} from '../../../apps/mobile/src/services/cached-session.ts';
import { createJsonTextSeed, createSeed, readTextSeeds, wrapSeeds, type Seed } from '../seed.ts';
import type { Target } from '../target.ts';

const PAL3 = `ColorTable
{
  Category = "BV"
  Units = "KTS"
  Scale = 1.9426
  RF = rgb(128, 0, 208)
  Color[-60] = gradient(hsluv(130, 100, 80), rgb(0, 60, 0, 255))
  Color[0] = solid(rgb(120, 120, 120))
  Color[60] = rgb(255, 0, 0)
}
`;
const computeKeyedHash = createKeyedHasher('test secret');
const REFRESH_TOKEN = formatRefreshToken(
  { sessionId: '0b0e7c1e-5a55-4c0f-9d3b-6f1f6a1c2d3e', tokenNumber: 7 },
  computeKeyedHash,
);
const CACHED_SESSION = {
  user: { id: 'user', email: null, tier: 'free', tierExpiresAt: null },
  accessToken: 'token',
  refreshToken: REFRESH_TOKEN,
  issuedAtMs: 0,
  ageMs: 0,
  deviceTimeMs: 0,
};

function importPal(bytes: Uint8Array) {
  const file = decodePal(bytes);
  const product = suggestProduct(file)?.product ?? 'REF';
  const { table, problems } = convertPal(file, product);
  return { table, problems, exportedText: writePal(table, product, 'Imported') };
}

/** The stored device time is only ever subtracted from the current one, so any number is valid. */
function restoreSession(json: string) {
  const session = parseCachedSession(json);
  return session && advanceSessionAge(session, 0);
}

const encodeUtf8 = (seed: Seed) => wrapSeeds([seed], (text) => Buffer.from(text));
const encodeUtf16 = (seed: Seed) =>
  wrapSeeds([seed], (text) => Buffer.from(`\ufeff${text}`, 'utf16le'));

export const USER_INPUT_TARGETS: Target[] = [
  {
    name: 'pal',
    parse: importPal,
    createSeeds: () =>
      ['REF', 'VEL', 'CC', 'HCA']
        .map((product) => writePal(getColorTable(product, 'classic', 'dark'), product, 'Classic'))
        .map(createSeed)
        .map(encodeUtf8),
    readRecordedSeeds: () => readTextSeeds('palettes', /^(ref|vel|kdp)-.*\.pal$/).map(encodeUtf8),
  },
  {
    name: 'pal3',
    parse: importPal,
    createSeeds: () => [encodeUtf8(createSeed(PAL3)), encodeUtf16(createSeed(PAL3))],
    readRecordedSeeds: () => readTextSeeds('palettes', /\.pal3/).map(encodeUtf8),
  },
  {
    name: 'formula',
    parse: parseFormula,
    createSeeds: () =>
      ['max(REF - 40, 0, -ZDR) × (1.05 − CC) / abs(VEL + 2e1)', 'REF * 2 + 1'].map(createSeed),
  },
  {
    name: 'display-value',
    parse: (text) => parseDisplayValue(text, { factor: 1.9426 }),
    createSeeds: () => [createSeed('−12,5')],
  },
  {
    name: 'patch-region',
    parse: parsePatchRegion,
    createSeeds: () => [createSeed('az345-390_km20-60')],
  },
  {
    name: 'refresh-token',
    parse: (token) => parseRefreshToken(token, computeKeyedHash),
    createSeeds: () => [createSeed(REFRESH_TOKEN)],
  },
  {
    name: 'cached-session',
    parse: restoreSession,
    createSeeds: () => [createJsonTextSeed(CACHED_SESSION)],
  },
];
