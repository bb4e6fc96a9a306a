import { findMessageRanges } from '@tornado/formats/grib2/inventory';
import { RAP_FIELDS } from '@tornado/formats/soundings/rap';

import type { HttpClient } from '../upstream/http-client.ts';
import { UpstreamError } from '../upstream/upstream-error.ts';

const FIELD_NAMES = RAP_FIELDS.map(({ name }) => name);

/** Downloads the messages that a sounding needs. Resolves to null when the file is not published. */
export async function downloadRapMessages(
  httpClient: HttpClient,
  fileUrl: string,
): Promise<Uint8Array[] | null> {
  try {
    const inventory = await httpClient.getBytes(`${fileUrl}.idx`);
    const ranges = findMessageRanges(inventory.toString(), FIELD_NAMES);

    // The messages fill four fifths of the span that they cover, so one request fetches them all.
    const firstByte = ranges[0]!.start;
    const { end: spanEnd } = ranges.at(-1)!;
    const span = await httpClient.getBytes(fileUrl, {
      headers: { range: `bytes=${firstByte}-${spanEnd === undefined ? '' : spanEnd - 1}` },
    });
    // Copied, because sending a view to a worker would clone the whole span.
    return ranges.map(
      ({ start, end = Infinity }) =>
        new Uint8Array(span.subarray(start - firstByte, end - firstByte)),
    );
  } catch (error) {
    if (error instanceof UpstreamError && error.upstreamStatus === 404) return null;
    throw error;
  }
}
