import type { Random } from './random.ts';

/** Most formats keep their lengths, counts and offsets near the start. */
const HEADER_BYTES = 256;
const MAX_REPEATED_BYTES = 2 ** 19;

/** Big-endian integers and floats at their limits, then Protocol Buffers varints. */
const EXTREME_FIELDS = [
  ...['00', '01', '7f', '80', 'ff'],
  ...['0000', '0001', '7fff', '8000', 'fffe', 'ffff'],
  ...['00000000', '00000001', '00004000', '0000ffff', '00ffffff', '7fffffff', '80000000'],
  ...['ffffffff', '7f7fffff', '7f800000', 'ff800000', '7fc00000'],
  ...['0000000000000000', '0000000010000000', 'ffffffffffffffff'],
  ...['ffffff7f', 'ffffffff07', 'ffffffffffffff7f'],
].map((hex) => Buffer.from(hex, 'hex'));

type ByteMutation = (bytes: Buffer, offset: number, random: Random) => Buffer;

const writeExtremeField: ByteMutation = (bytes, offset, random) => {
  const field = Buffer.from(random.pickItem(EXTREME_FIELDS));
  const isLittleEndian = random.pickIndex(4) === 0;
  (isLittleEndian ? field.reverse() : field).copy(bytes, offset);
  return bytes;
};

const flipBit: ByteMutation = (bytes, offset, random) => {
  bytes[offset] ^= 1 << random.pickIndex(8);
  return bytes;
};

const truncateBytes: ByteMutation = (bytes, offset) => bytes.subarray(0, offset);

const deleteSpan: ByteMutation = (bytes, offset, random) =>
  Buffer.concat([bytes.subarray(0, offset), bytes.subarray(offset + 1 + random.pickIndex(32))]);

const repeatSpan: ByteMutation = (bytes, offset, random) => {
  const span = bytes.subarray(offset, offset + 1 + random.pickIndex(HEADER_BYTES));
  const repeatCount = random.pickItem([1, 100, Math.floor(MAX_REPEATED_BYTES / span.length)]);
  const repeatedSpan = Buffer.alloc(span.length * repeatCount, span);
  return Buffer.concat([bytes.subarray(0, offset), repeatedSpan, bytes.subarray(offset)]);
};

/** Weighted towards mutations that keep the length, since the others seldom pass the framing. */
const MUTATIONS = [
  ...Array<ByteMutation>(8).fill(writeExtremeField),
  ...Array<ByteMutation>(3).fill(flipBit),
  truncateBytes,
  deleteSpan,
  repeatSpan,
];

export function mutateBytes(bytes: Uint8Array, random: Random): Uint8Array {
  if (bytes.length === 0) return bytes;
  const regionBytes = Math.min(bytes.length, random.pickItem([HEADER_BYTES, Infinity]));
  return random.pickItem(MUTATIONS)(Buffer.from(bytes), random.pickIndex(regionBytes), random);
}
