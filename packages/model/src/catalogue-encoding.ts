import { z } from 'zod';

import { MAX_TIME_MS } from './clock.ts';
import type { LatLon } from './geo.ts';
import { EVENT_TYPES, type HistoricEvent } from './historic-event.ts';
import { FormatError } from './problem.ts';

/** The same form is bundled, stored and sent. `tables` is JSON text, parsed only when needed. */
export const encodedCatalogueSchema = z.object({ revision: z.string(), tables: z.string() });
export type EncodedCatalogue = z.infer<typeof encodedCatalogueSchema>;

/** One field of every event. With `indexes`, `values` holds each distinct value once. */
interface Column {
  name: string;
  values: unknown[];
  indexes?: number[];
}

/** The events of one type, by column, which takes half the space of plain objects. */
interface EventTable {
  /** Alternating latitudes and longitudes. */
  paths: number[][];
  columns: Column[];
}

export function encodeEvents(events: readonly HistoricEvent[]): string {
  const tables = EVENT_TYPES.map((type): EventTable => {
    const typeEvents = events.filter((event) => event.type === type);
    const fieldNames = Object.keys(typeEvents[0] ?? {})
      .filter((name) => name !== 'path')
      .sort() as (keyof HistoricEvent)[];
    return {
      paths: typeEvents.map(({ path }) => path.flatMap(({ lat, lon }) => [lat, lon])),
      columns: fieldNames.map((name) =>
        encodeColumn(
          name,
          typeEvents.map((event) => event[name]),
        ),
      ),
    };
  });
  // Hermes stores a string at one byte per character only if all of it is ASCII.
  return JSON.stringify(tables).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Throws FormatError. Only the layout is checked, since a schema for every field is slow on a phone. */
export function decodeEvents(tables: string): HistoricEvent[] {
  try {
    return (JSON.parse(tables) as EventTable[]).flatMap(decodeTable);
  } catch (cause) {
    throw new FormatError(`Invalid catalogue of ${tables.length} characters`, { cause });
  }
}

function decodeTable({ paths, columns }: EventTable): HistoricEvent[] {
  return paths.map((path, row) => {
    const event: Record<string, unknown> = { path: decodePath(path) };
    for (const { name, values, indexes } of columns) {
      const value = values[indexes?.[row] ?? row];
      // Times are the largest numbers in the catalogue.
      if (value === undefined || (typeof value === 'number' && Math.abs(value) > MAX_TIME_MS)) {
        throw new Error(`Row ${row} has no valid ${name}`);
      }
      event[name] = value;
    }
    return event as unknown as HistoricEvent;
  });
}

function encodeColumn(name: string, values: unknown[]): Column {
  const distinctValues = [...new Set(values)];
  if (distinctValues.length > values.length / 2) return { name, values };
  return {
    name,
    values: distinctValues,
    indexes: values.map((value) => distinctValues.indexOf(value)),
  };
}

function decodePath(coordinates: number[]): LatLon[] {
  const path: LatLon[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    const lat = coordinates[index]!;
    const lon = coordinates[index + 1]!;
    if (!Number.isFinite(lat + lon)) throw new Error(`Invalid position ${lat}, ${lon}`);
    path.push({ lat, lon });
  }
  return path;
}
