import { z } from 'zod';

import type { LatLon } from './geo.ts';
import { EVENT_TYPES, type HistoricEvent } from './historic-event.ts';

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

export function decodeEvents(tables: string): HistoricEvent[] {
  return (JSON.parse(tables) as EventTable[]).flatMap(({ paths, columns }) =>
    paths.map((path, row) => {
      const event: Record<string, unknown> = { path: decodePath(path) };
      for (const { name, values, indexes } of columns) event[name] = values[indexes?.[row] ?? row];
      return event as unknown as HistoricEvent;
    }),
  );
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
    path.push({ lat: coordinates[index]!, lon: coordinates[index + 1]! });
  }
  return path;
}
