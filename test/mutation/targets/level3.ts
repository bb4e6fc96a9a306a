import { deflateSync } from 'node:zlib';

import { compressLdmRecord } from '@tornado/dev/simulation/ldm-record';
import { simulateMarkerProduct } from '@tornado/dev/simulation/level3-products';
import { writeHalfwords, writeProduct } from '@tornado/dev/simulation/level3-writer';
import { getLiveScene } from '@tornado/dev/simulation/scene';
import {
  decodeLevel3,
  decodeLevel3Radial,
  decodeLevel3Rainfall,
} from '@tornado/formats/level3/decode';
import { parseDirectoryIndex } from '@tornado/formats/level3/directory-index';
import { MARKER_PRODUCTS } from '@tornado/formats/level3/marker-products';
import { HEADER_BYTES } from '@tornado/formats/level3/message';
import { findSite } from '@tornado/model/sites';

import { createSeed, readRecordings, wrapSeeds } from '../seed.ts';
import type { Target } from '../target.ts';

const SITE = findSite('KTLX');
const TIME_MS = Date.parse('2026-05-12T22:00Z');
const HEADING_BYTES = 30;
const LDM_LENGTH_BYTES = 4;
const MOORE_DIRECTORY = 'radar/level3/KTLX_20130520_2016_moore';
/** Each is one radial of four gates. */
const DIGITAL_PACKET = writeHalfwords(16, 0, 4, 0, 0, 999, 1, 4, 3595, 10, 0x0001, 0x02ff);
const RUN_LENGTH_PACKET = writeHalfwords(0xaf1f, 0, 4, 0, 0, 999, 1, 1, 3595, 10, 0x2123);

/** The product as it is, with bzip2 blocks, and in the zlib framing of the satellite broadcast. */
function createProductSeeds(file: Buffer) {
  const heading = file.subarray(0, HEADING_BYTES);
  const blocksOffset = HEADING_BYTES + HEADER_BYTES;
  const product = createSeed(file);
  async function compressBlocks(bytes: Buffer) {
    if (bytes.length <= blocksOffset) return bytes;
    const record = await compressLdmRecord(bytes.subarray(blocksOffset));
    return Buffer.concat([bytes.subarray(0, blocksOffset), record.subarray(LDM_LENGTH_BYTES)]);
  }
  return [
    wrapSeeds([product], compressBlocks),
    wrapSeeds([product], (bytes) => Buffer.concat([heading, deflateSync(bytes)])),
    product,
  ];
}

function createRadialSeeds(productCode: number, packet = DIGITAL_PACKET) {
  const identity = { productId: 'N0X', productCode, site: SITE, volumeTimeMs: TIME_MS };
  const writeParameters = (header: Buffer) => header.writeFloatBE(16, 60);
  return createProductSeeds(
    writeProduct(identity, { packets: [packet], tableLines: [], writeParameters }),
  );
}

export const LEVEL3_TARGETS: Target[] = [
  {
    name: 'level3-markers',
    parse: decodeLevel3,
    createSeeds: () =>
      Object.keys(MARKER_PRODUCTS).flatMap((kind) =>
        createProductSeeds(simulateMarkerProduct(getLiveScene(SITE, TIME_MS), TIME_MS, kind)),
      ),
    readRecordedSeeds: () => readRecordings(MOORE_DIRECTORY, /_(NMD|NTV|NST)/).map(createSeed),
  },
  {
    name: 'level3-radial',
    parse: decodeLevel3Radial,
    keysAllowingNaN: ['values'],
    createSeeds: () => [
      ...[99, 159, 165].flatMap((productCode) => createRadialSeeds(productCode)),
      ...createRadialSeeds(56, RUN_LENGTH_PACKET),
    ],
    readRecordedSeeds: () => readRecordings(MOORE_DIRECTORY, /_(N0R|N1S|HHC)/).map(createSeed),
  },
  {
    name: 'level3-rainfall',
    parse: decodeLevel3Rainfall,
    keysAllowingNaN: ['values'],
    createSeeds: () => [170, 173].flatMap((productCode) => createRadialSeeds(productCode)),
    readRecordedSeeds: () => readRecordings('feeds/flood', /^KOUN/).map(createSeed),
  },
  {
    name: 'level3-directory',
    parse: parseDirectoryIndex,
    createSeeds: () => [
      createSeed('<a href="sn.0042">sn.0042</a></td><td align="right">25-May-2026 01:08  </td>\n'),
    ],
  },
];
