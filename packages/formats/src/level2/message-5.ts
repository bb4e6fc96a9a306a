import { decodeElevationDeg } from './fields.ts';
import type { MessageContent } from './message.ts';

const FIRST_CUT_OFFSET = 22;
const CUT_BYTES = 46;

/** Reads Message 5, "Volume Coverage Pattern". Files that use Message 1 leave it empty. */
export function readScanPlanMessage(body: Buffer): MessageContent {
  const cutCount = body.readUInt16BE(6);
  if (cutCount === 0) return { metadata: {} };

  const plannedElevationsDeg = Array.from({ length: cutCount }, (_, cutIndex) =>
    decodeElevationDeg(body.readUInt16BE(FIRST_CUT_OFFSET + cutIndex * CUT_BYTES)),
  );
  return { metadata: { vcp: body.readUInt16BE(4), plannedElevationsDeg } };
}
