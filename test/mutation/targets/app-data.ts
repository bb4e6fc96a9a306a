// The formats that the app receives from the server or from another user.
import { deflateRawSync } from 'node:zlib';

import { decodeEvents, encodeEvents } from '@tornado/model/catalogue-encoding';
import { decodeCrossSection } from '@tornado/model/cross-section';
import { decodeGrid } from '@tornado/model/grid';
import { decodeLightningBlock } from '@tornado/model/lightning';
import { decodeWedge, encodeWedge } from '@tornado/model/live-api';
import { decodePatch } from '@tornado/model/patch';
import { decodeMomentBundle } from '@tornado/model/saved-moment-bundle';
import { createMomentBundle } from '@tornado/model/test/moment-bundle';
import { zipSync } from 'fflate';

import { createJsonTextSeed, createSeed, wrapSeeds } from '../seed.ts';
import type { Target } from '../target.ts';

const { patches, ...BUNDLE_FIELDS } = createMomentBundle();
const PATCH = patches[0].patch;
const TIME_MS = PATCH.sweepTimeMs;
const POSITION = { lat: 35.3, lon: -97.3 };
const SAMPLES = { levelCount: 1, scale: 2, offset: 66, codes: Uint8Array.of(0, 1, 150, 255) };
const GRID = {
  ...SAMPLES,
  product: 'SRV',
  box: { eastM: 0, northM: 0, widthM: 88_000 },
  timeMs: TIME_MS,
  motion: { headingDeg: 60, speedMps: 15 },
  elevationsDeg: [0.5, 0.9],
  sideCount: 2,
  groundSideCount: 0,
  topHeightM: 12_000,
};
const CROSS_SECTION = {
  ...SAMPLES,
  line: { start: { eastM: 0, northM: 0 }, end: { eastM: 9000, northM: 0 } },
  columnCount: 4,
};
const LIGHTNING_BLOCK = {
  ...POSITION,
  startTimeMs: TIME_MS,
  gapIndices: [3],
  flashCount: 1,
  codes: SAMPLES.codes,
};
const MANIFEST = {
  ...BUNDLE_FIELDS,
  overlays: [
    {
      shapes: [{ coordinates: [[[-97, 35]]], strokes: [{ color: 'red', width: 2, dash: [4, 4] }] }],
    },
  ],
  lightning: { mapTimeMs: TIME_MS, isComplete: true, blockCount: 1 },
  patchProducts: ['REF'],
};
const EVENTS = ['first', 'second'].map((id, index) => ({
  id,
  type: 'tornado',
  startTimeMs: TIME_MS + index,
  path: [POSITION],
}));

/** Unlike encodeBinaryMessage, this can write a header that is not an object or not valid JSON. */
async function createMessageSeed({ codes, ...header }) {
  return wrapSeeds([await createJsonTextSeed(header), createSeed(codes)], (json, body) => {
    const lengthField = Buffer.from(Uint16Array.of(Buffer.byteLength(json)).buffer).swap16();
    return Buffer.concat([lengthField, Buffer.from(json), body]);
  });
}

async function createWedgeSeed() {
  const header = createSeed({ siteId: 'KTLX', product: 'REF', tiltDeg: 0.5 });
  const patch = await wrapSeeds([await createMessageSeed(PATCH)], (bytes) => deflateRawSync(bytes));
  return wrapSeeds([header, patch], encodeWedge);
}

async function createBundleSeed() {
  const entries = await Promise.all([
    createJsonTextSeed(MANIFEST),
    createMessageSeed(PATCH),
    createMessageSeed(LIGHTNING_BLOCK),
  ]);
  return wrapSeeds(entries, (manifest, patch, block) =>
    zipSync(
      { 'moment.json': Buffer.from(manifest), '0.patch': patch, '0.lightning': block },
      { mtime: '2024-01-01T00:00' },
    ),
  );
}

export const APP_DATA_TARGETS: Target[] = [
  { name: 'patch', parse: decodePatch, createSeeds: () => [createMessageSeed(PATCH)] },
  { name: 'wedge', parse: decodeWedge, createSeeds: () => [createWedgeSeed()] },
  { name: 'grid', parse: decodeGrid, createSeeds: () => [createMessageSeed(GRID)] },
  {
    name: 'cross-section',
    parse: decodeCrossSection,
    createSeeds: () => [createMessageSeed(CROSS_SECTION)],
  },
  {
    name: 'lightning-block',
    parse: decodeLightningBlock,
    createSeeds: () => [createMessageSeed(LIGHTNING_BLOCK)],
  },
  { name: 'moment-bundle', parse: decodeMomentBundle, createSeeds: () => [createBundleSeed()] },
  {
    name: 'catalogue',
    parse: decodeEvents,
    createSeeds: () => [createJsonTextSeed(JSON.parse(encodeEvents(EVENTS)))],
  },
];
