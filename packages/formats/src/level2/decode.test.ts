import { gzipSync } from 'node:zlib';

import { compressLdmRecord } from '@tornado/dev/simulation/ldm-record';
import { createSmallVolume } from '@tornado/dev/simulation/small-volume';
import { FormatError } from '@tornado/model/problem';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { decodeLevel2, decodeLevel2Stream } from './decode.ts';
import { MAX_RECORD_BYTES, MAX_RECORD_COUNT, MAX_VOLUME_BYTES } from './limits.ts';
import { decodeRecord } from './record.ts';

const { header, plainRecords, compressedRecords, file } = await createSmallVolume();
const plainFile = Buffer.concat([header, ...plainRecords]);
const containers = {
  'bzip2 records': file,
  'plain messages': plainFile,
  'gzipped messages': gzipSync(plainFile),
  'gzipped bzip2 records': gzipSync(file),
};
const containerArbitrary = fc.constantFrom(...Object.keys(containers));

const countRadials = ({ volume }) => volume.sweeps.map((sweep) => sweep.azimuthsDeg.length);
const getProblemCodes = ({ problems }) => problems.map((problem) => problem.code);
const decodeRecords = (records) => decodeLevel2(Buffer.concat([header, ...records]));

function overwriteBytes(bytes, offset, replacement) {
  const copy = Buffer.from(bytes);
  copy.set(replacement, offset);
  return copy;
}

describe('a valid file', () => {
  test.each(Object.keys(containers))('decodes from %s', async (containerName) => {
    const result = await decodeLevel2(containers[containerName]);
    expect(countRadials(result)).toEqual([720, 720, 360]);
    expect(result).toMatchObject({ volume: { siteId: 'KTLX', vcp: 212 }, problems: [] });
  });

  test('reads 16-bit gates as big-endian', async () => {
    const { volume } = await decodeLevel2(file);
    expect([...volume.sweeps[0].moments.ZDR.codes.slice(-4)]).toEqual([0, 1, 450, 802]);
  });

  test('pads radials that have fewer gates than the rest of their sweep', async () => {
    const unevenVolume = await createSmallVolume(({ radialIndex }) => {
      const codes = new Uint8Array(radialIndex === 1 ? 4 : 2).fill(100);
      return [{ name: 'REF', scale: 2, offset: 66, codes }];
    });
    const { volume } = await decodeLevel2(unevenVolume.file);
    const { codes } = volume.sweeps[0].moments.REF;
    expect([...codes.slice(0, 8)]).toEqual([100, 100, 0, 0, 100, 100, 100, 100]);
    expect([...codes.slice(-4)]).toEqual([100, 100, 0, 0]);
  });
});

describe('a damaged file', () => {
  test('keeps the sweeps before a cut inside a record', async () => {
    const result = await decodeRecords([
      ...compressedRecords.slice(0, 7),
      compressedRecords[7].subarray(0, 100),
    ]);
    expect(countRadials(result)).toEqual([720]);
    expect(getProblemCodes(result)).toEqual(['truncated-record', 'incomplete-volume']);
  });

  test('reports a cut exactly between two records', async () => {
    expect(getProblemCodes(await decodeRecords(compressedRecords.slice(0, 7)))).toEqual([
      'incomplete-volume',
    ]);
  });

  test('reports a record that is missing from the middle', async () => {
    const result = await decodeRecords(compressedRecords.toSpliced(2, 1));
    expect(countRadials(result)).toEqual([600, 720, 360]);
    expect(getProblemCodes(result)).toEqual(['missing-radials']);
  });

  test.each([
    { damagedPart: 'size', offset: 0 },
    { damagedPart: 'signature', offset: 4 },
    { damagedPart: 'data', offset: 200 },
  ])('loses only the record whose $damagedPart is overwritten', async ({ offset }) => {
    const damagedRecord = overwriteBytes(compressedRecords[2], offset, [0x7f, 0x7f, 0x7f]);
    const result = await decodeRecords(compressedRecords.with(2, damagedRecord));
    expect(countRadials(result)).toEqual([600, 720, 360]);
    expect(getProblemCodes(result)).toEqual(['damaged-record', 'missing-radials']);
  });

  test('decodes without a scan plan when the metadata record is damaged', async () => {
    const { volume } = await decodeLevel2(overwriteBytes(file, header.length + 4, [0, 0, 0]));
    expect(volume.sweeps.map((sweep) => sweep.targetElevationDeg)).toEqual([null, null, null]);
  });

  test('ignores an antenna position that is not a number', async () => {
    const bytes = Buffer.from(plainRecords[1]);
    bytes.writeFloatBE(NaN, bytes.lastIndexOf('RVOL') + 8);
    const { metadata } = await decodeRecord({ compression: 'none', bytes });
    expect(metadata.antenna.lat).toBeCloseTo(35.33);
  });

  test('skips a radial whose azimuth is not a number', async () => {
    const azimuthOffset = 28 + 12;
    const damagedRecord = overwriteBytes(plainRecords[2], azimuthOffset, [0xff, 0xff]);
    const result = await decodeRecords(plainRecords.with(2, damagedRecord));
    expect(countRadials(result)).toEqual([719, 720, 360]);
    expect(getProblemCodes(result)).toContain('damaged-message');
  });

  test('yields no plain message from gzip data that fails its checksum', async () => {
    // Level 0 stores the bytes, so this changes two of them and leaves the stream well formed.
    const gzipFile = gzipSync(plainFile, { level: 0 });
    const result = await decodeLevel2(overwriteBytes(gzipFile, gzipFile.length - 12, [199, 201]));
    expect(countRadials(result)).toEqual([]);
    expect(getProblemCodes(result)).toContain('damaged-gzip');
  });

  test('keeps the bzip2 records of gzip data that fails its checksum', async () => {
    const gzipFile = gzipSync(Buffer.concat([file, Buffer.alloc(2 ** 20)]));
    const result = await decodeLevel2(overwriteBytes(gzipFile, gzipFile.length - 8, [0, 0, 0, 0]));
    expect(countRadials(result)).toEqual([720, 720, 360]);
    expect(getProblemCodes(result)).toContain('damaged-gzip');
  });

  test('keeps the sweeps before a cut in gzip data', async () => {
    const gzipFile = containers['gzipped messages'];
    const result = await decodeLevel2(gzipFile.subarray(0, gzipFile.length * 0.95));
    expect(countRadials(result).slice(0, 2)).toEqual([720, 720]);
    expect(getProblemCodes(result)).toContain('incomplete-volume');
  });
});

describe('an unusable file', () => {
  test('is refused when empty', async () => {
    await expect(decodeLevel2(new Uint8Array())).rejects.toThrow(
      new FormatError('The file is empty'),
    );
  });

  test.each([
    { formatName: 'HTML', bytes: Buffer.from('<html>Not Found</html>') },
    { formatName: 'gzipped text', bytes: gzipSync('Not a radar volume') },
    {
      formatName: 'Level III',
      bytes: Buffer.concat([Buffer.from('SDUS54 KOUN'), compressedRecords[1]]),
    },
  ])('is refused when it is $formatName', async ({ bytes }) => {
    await expect(decodeLevel2(bytes)).rejects.toThrow('Not a NEXRAD Level II file');
  });

  test('is refused when gzip data expands past the limit', async () => {
    const gzipMember = gzipSync(Buffer.alloc(2 ** 20));
    const bytes = Buffer.concat([gzipSync(header), ...Array(10_000).fill(gzipMember)]);
    await expect(decodeLevel2(bytes)).rejects.toThrow(
      `limit of ${MAX_VOLUME_BYTES} expanded bytes`,
    );
  });

  test('is refused when one record expands past the limit', async () => {
    const record = await compressLdmRecord(Buffer.alloc(MAX_RECORD_BYTES + 1));
    await expect(decodeRecords([record])).rejects.toThrow(`limit of ${MAX_RECORD_BYTES} bytes`);
  });

  test('is refused when its records together expand past the limit', async () => {
    const record = await compressLdmRecord(Buffer.alloc(2 ** 20));
    await expect(decodeRecords(Array(900).fill(record))).rejects.toThrow('expanded bytes');
  });

  test('is refused when it has too many damaged record headers', async () => {
    const recordHeader = Buffer.from('\x7f\x7f\x7f\x7fBZh91AY&SY');
    await expect(decodeRecords(Array(6000).fill(recordHeader))).rejects.toThrow('5000 problems');
  });

  test('is refused as soon as an open sweep has too many radials', async () => {
    function* sendEndlessSweep() {
      while (true) yield compressedRecords[1];
    }
    await expect(decodeLevel2Stream(sendEndlessSweep())).rejects.toThrow('radials in a sweep');
  });

  test('is refused when it has too many records', async () => {
    const records = Array(MAX_RECORD_COUNT + 1).fill(await compressLdmRecord(Buffer.alloc(100)));
    await expect(decodeRecords(records)).rejects.toThrow(`limit of ${MAX_RECORD_COUNT} records`);
  });
});

describe('a stream', () => {
  test('yields its first sweep before the rest of the bytes arrive', async () => {
    const firstSweep = Promise.withResolvers();
    async function* sendFile() {
      yield* [header, ...compressedRecords.slice(0, 7)];
      await firstSweep.promise;
      yield* compressedRecords.slice(7);
    }
    const result = await decodeLevel2Stream(sendFile(), {
      concurrency: 4,
      onSweep: firstSweep.resolve,
    });
    expect(countRadials(result)).toEqual([720, 720, 360]);
  });

  test.each(Object.keys(containers))('rethrows a source error within %s', async (containerName) => {
    async function* sendHalf() {
      yield containers[containerName].subarray(0, containers[containerName].length / 2);
      throw new Error('Connection reset');
    }
    await expect(decodeLevel2Stream(sendHalf())).rejects.toThrow('Connection reset');
  });

  test('gives the same sweeps in whatever order the records finish', async () => {
    const property = fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const recordDecoder = scheduler.scheduleFunction(decodeRecord);
      const result = await scheduler.waitFor(
        decodeLevel2Stream([file], { recordDecoder, concurrency: 6 }),
      );
      expect(countRadials(result)).toEqual([720, 720, 360]);
      expect(result.problems).toEqual([]);
    });
    await fc.assert(property, { numRuns: 5 });
  });

  test('gives the same sweeps wherever its chunks are split', async () => {
    const property = fc.asyncProperty(
      containerArbitrary,
      fc.array(fc.nat()),
      async (containerName, splits) => {
        const bytes = containers[containerName];
        const offsets = [0, ...Uint32Array.from(splits, (split) => split % bytes.length).sort()];
        const chunks = offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
        expect(countRadials(await decodeLevel2Stream(chunks))).toEqual([720, 720, 360]);
      },
    );
    await fc.assert(property, { numRuns: 15 });
  });
});

describe('any damage', () => {
  test('by truncation is reported as a problem', async () => {
    const lengthArbitrary = fc.integer({ min: header.length, max: file.length - 1 });
    const property = fc.asyncProperty(lengthArbitrary, async (length) => {
      expect((await decodeLevel2(file.subarray(0, length))).problems).not.toEqual([]);
    });
    await fc.assert(property, { numRuns: 15 });
  });

  test('by overwritten bytes gives well-formed sweeps or a FormatError', async () => {
    const editsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
      maxLength: 300,
      size: 'max',
    });
    const property = fc.asyncProperty(
      containerArbitrary,
      editsArbitrary,
      async (containerName, edits) => {
        const bytes = Buffer.from(containers[containerName]);
        for (const [offset, value] of edits) bytes[offset % bytes.length] = value;

        const result = await decodeLevel2(bytes).catch((error) => error);

        if (result instanceof FormatError) return;
        for (const { azimuthsDeg, moments } of result.volume.sweeps) {
          for (const { codes, gateCount } of Object.values(moments)) {
            expect(codes.length).toBe(azimuthsDeg.length * gateCount);
          }
        }
      },
    );
    await fc.assert(property, { numRuns: 60 });
  });
});
