import type { LatLon } from '@tornado/model/geo';
import { FormatError, type Problem } from '@tornado/model/problem';
import { CsvError, parse } from 'csv-parse/sync';

export interface ParsedRows<Item> {
  items: Item[];
  problems: Problem[];
}

/**
 * Converts each row with `parseRow`, which returns null to skip it and throws to report a problem.
 * Throws FormatError if a required column is missing or the table is malformed, as when truncated.
 */
export function parseCsvRows<Column extends string, Item>(
  bytes: Uint8Array,
  requiredColumns: readonly Column[],
  parseRow: (row: Record<Column, string>) => Item | null,
): ParsedRows<Item> {
  const result: ParsedRows<Item> = { items: [], problems: [] };
  let missingColumns = requiredColumns;

  function readHeader(header: string[]): string[] {
    missingColumns = requiredColumns.filter((column) => !header.includes(column));
    return header;
  }

  // Returns null so that the parser retains no row: a year of Storm Events is 70 MB.
  function collectRow(row: Record<string, string>, { lines }: { lines: number }): null {
    if (missingColumns.length > 0) return null;
    try {
      const item = parseRow(row);
      if (item !== null) result.items.push(item);
    } catch (error) {
      result.problems.push({ code: 'malformed-row', message: `Line ${lines}: ${String(error)}` });
    }
    return null;
  }

  try {
    parse(bytes, {
      bom: true,
      relax_quotes: true,
      skip_empty_lines: true,
      columns: readHeader,
      on_record: collectRow,
    });
  } catch (error) {
    if (error instanceof CsvError) throw new FormatError(`Malformed CSV: ${error.message}`);
    throw error;
  }
  if (missingColumns.length > 0) {
    throw new FormatError(`CSV lacks the columns ${missingColumns.join(', ')}`);
  }
  return result;
}

/** Null for an empty field, a number past 2^53, and the negative codes that mean "missing". */
export function parseCount(field: string | number | null | undefined): number | null {
  const count = Number.parseFloat(String(field));
  return count >= 0 && count <= Number.MAX_SAFE_INTEGER ? count : null;
}

/** Whole metres. Providers write an unknown length or width as 0. */
export function parseLengthM(
  field: string | number | null | undefined,
  metersPerUnit: number,
): number | null {
  const length = parseCount(field);
  return length ? Math.round(length * metersPerUnit) : null;
}

/** The digit of "F3" or "EF3"; null for "EFU" and other unrated values. */
export function parseMagnitude(rating: string): number | null {
  return parseCount(/^E?F([0-5])\+?$/.exec(rating)?.[1]);
}

/** The start and, if it is recorded and distinct, the end. An unknown position is empty or 0, 0. */
export function parseEndPoints(start: [string, string], end: [string, string]): LatLon[] {
  const [startPoint, endPoint] = [start, end].map(([latText, lonText]) => {
    const [lat, lon] = [Number(latText), Number(lonText)];
    return lat && lon && Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
  });
  if (!startPoint) return [];
  const isDistinct =
    endPoint && (endPoint.lat !== startPoint.lat || endPoint.lon !== startPoint.lon);
  return isDistinct ? [startPoint, endPoint] : [startPoint];
}
