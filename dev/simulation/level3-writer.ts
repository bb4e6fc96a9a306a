// Writes Level III products, big-endian, as in NOAA's interface control document 2620001.
import { MARKER_PRODUCTS, type MarkerKind } from '@tornado/formats/level3/marker-products';
import { BLOCK_DIVIDER, HEADER_BYTES } from '@tornado/formats/level3/message';
import type { RadarSite } from '@tornado/model/site';
import { METERS_PER_FOOT, MS_PER_DAY, MS_PER_SECOND } from '@tornado/model/units';

import { VCP_NUMBER, VOLUME_INTERVAL_MS } from './scan-plan.ts';

const BLOCK_IDS = { symbology: 1, tabular: 3 };
const LINE_LENGTH = 80;

export interface ProductBody {
  packets: Buffer[];
  tableLines: string[];
  /** Sets the product-dependent halfwords of the header. */
  writeParameters?: (header: Buffer) => void;
}

export interface ProductIdentity {
  productId: string;
  productCode: number;
  site: RadarSite;
  volumeTimeMs: number;
}

export function writeHalfwords(...values: number[]): Buffer {
  return Buffer.from(Int16Array.from(values, Math.round).buffer).swap16();
}

function writeLength(byteLength: number): Buffer {
  return Buffer.from(Uint32Array.of(byteLength).buffer).swap32();
}

export function writePacket(code: number, ...parts: Buffer[]): Buffer {
  const data = Buffer.concat(parts);
  return Buffer.concat([writeHalfwords(code, data.length), data]);
}

function writeBlock(blockId: number, parts: Buffer[]): Buffer {
  const data = Buffer.concat(parts);
  return Buffer.concat([
    writeHalfwords(BLOCK_DIVIDER, blockId),
    writeLength(8 + data.length),
    data,
  ]);
}

/** One layer. A product without detections has no symbology block. */
function writeSymbologyBlock(packets: Buffer[]): Buffer {
  const layer = Buffer.concat(packets);
  if (layer.length === 0) return layer;
  const layerCount = 1;
  return writeBlock(BLOCK_IDS.symbology, [
    writeHalfwords(layerCount, BLOCK_DIVIDER),
    writeLength(layer.length),
    layer,
  ]);
}

function writeTabularBlock(header: Buffer, lines: string[]): Buffer {
  if (lines.length === 0) return Buffer.alloc(0);
  const pageCount = 1;
  return writeBlock(BLOCK_IDS.tabular, [
    header,
    writeHalfwords(BLOCK_DIVIDER, pageCount),
    ...lines.flatMap((line) => [
      writeHalfwords(LINE_LENGTH),
      Buffer.from(line.padEnd(LINE_LENGTH)),
    ]),
    writeHalfwords(BLOCK_DIVIDER),
  ]);
}

function writeTime(header: Buffer, timeMs: number, offset: number): void {
  header.writeUInt16BE(Math.floor(timeMs / MS_PER_DAY) + 1, offset);
  header.writeUInt32BE(Math.floor((timeMs % MS_PER_DAY) / MS_PER_SECOND), offset + 2);
}

function writeHeader({ productCode, site, volumeTimeMs }: ProductIdentity): Buffer {
  const generationTimeMs = volumeTimeMs + VOLUME_INTERVAL_MS;
  const header = Buffer.alloc(HEADER_BYTES);
  header.writeInt16BE(productCode, 0);
  writeTime(header, generationTimeMs, 2);
  header.writeInt16BE(BLOCK_DIVIDER, 18);
  header.writeInt32BE(Math.round(site.lat * 1000), 20);
  header.writeInt32BE(Math.round(site.lon * 1000), 24);
  header.writeInt16BE(Math.round(site.elevationM / METERS_PER_FOOT), 28);
  header.writeInt16BE(productCode, 30);
  header.writeInt16BE(VCP_NUMBER, 34);
  writeTime(header, volumeTimeMs, 40);
  writeTime(header, generationTimeMs, 46);
  return header;
}

function writeWmoHeading({ productId, site, volumeTimeMs }: ProductIdentity): Buffer {
  const dayHourMinute = new Date(volumeTimeMs).toISOString().slice(8, 16).replace(/\D/g, '');
  const productName = productId + site.id.slice(1);
  return Buffer.from(`SDUS34 ${site.id} ${dayHourMinute}\r\r\n${productName}\r\r\n`);
}

export function writeMarkerProduct(
  { kind, site, volumeTimeMs }: { kind: MarkerKind; site: RadarSite; volumeTimeMs: number },
  body: ProductBody,
): Buffer {
  return writeProduct({ ...MARKER_PRODUCTS[kind], site, volumeTimeMs }, body);
}

export function writeProduct(identity: ProductIdentity, body: ProductBody): Buffer {
  const header = writeHeader(identity);
  body.writeParameters?.(header);
  const symbology = writeSymbologyBlock(body.packets);
  const table = writeTabularBlock(header, body.tableLines);
  header.writeUInt32BE(HEADER_BYTES + symbology.length + table.length, 8);
  // Block offsets are in halfwords.
  if (symbology.length > 0) header.writeUInt32BE(HEADER_BYTES / 2, 108);
  if (table.length > 0) header.writeUInt32BE((HEADER_BYTES + symbology.length) / 2, 116);
  return Buffer.concat([writeWmoHeading(identity), header, symbology, table]);
}
