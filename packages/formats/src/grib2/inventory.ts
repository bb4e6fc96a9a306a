import { FormatError } from '@tornado/model/problem';

/** `number:offset:d=YYYYMMDDHH:VARIABLE:level:time:` */
const LINE_PATTERN = /^[\d.]+:(\d{1,15}):d=\d+:([^:\n]+:[^:\n]+):/gm;

export interface ByteRange {
  start: number;
  /** Exclusive. Undefined for the last message, which runs to the end of the file. */
  end: number | undefined;
}

/**
 * Finds the messages that hold the named fields, such as `TMP:500 mb`, in an `.idx` file. The
 * ranges are distinct and in file order. Throws FormatError when a field is not listed.
 */
export function findMessageRanges(inventory: string, fieldNames: string[]): ByteRange[] {
  const entries = [...inventory.matchAll(LINE_PATTERN)]
    .map(([, offset, name]) => ({ name, offset: Number(offset) }))
    .sort((first, second) => first.offset - second.offset);

  const starts = fieldNames.map((fieldName) => {
    const entry = entries.find(({ name }) => name === fieldName);
    if (!entry) throw new FormatError(`GRIB2 inventory does not list ${fieldName}`);
    return entry.offset;
  });
  return [...new Set(starts)]
    .sort((first, second) => first - second)
    .map((start) => ({ start, end: entries.find(({ offset }) => offset > start)?.offset }));
}
