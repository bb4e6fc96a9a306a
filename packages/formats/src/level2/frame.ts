/** 12 bytes of legacy transport framing, then the 16-byte message header. */
export const FRAME_HEADER_BYTES = 28;

export const MESSAGE_TYPE = { legacyRadial: 1, scanPlan: 5, modelData: 29, radial: 31 } as const;

const TRANSPORT_HEADER_BYTES = 12;
const FIXED_FRAME_BYTES = 2432;
const EXTENDED_SIZE_MARKER = 0xffff;

export interface FrameHeader {
  messageType: number;
  /** The length of the whole frame, never less than FRAME_HEADER_BYTES. */
  frameBytes: number;
}

/** `frame` must hold at least FRAME_HEADER_BYTES. */
export function readFrameHeader(frame: Buffer): FrameHeader {
  const messageType = frame.readUInt8(15);
  return {
    messageType,
    frameBytes: Math.max(FRAME_HEADER_BYTES, readFrameLength(frame, messageType)),
  };
}

function readFrameLength(frame: Buffer, messageType: number): number {
  const sizeHalfwords = frame.readUInt16BE(12);
  if (sizeHalfwords === EXTENDED_SIZE_MARKER) {
    return TRANSPORT_HEADER_BYTES + frame.readUInt32BE(24);
  }
  const hasVariableLength =
    messageType === MESSAGE_TYPE.radial || messageType === MESSAGE_TYPE.modelData;
  return hasVariableLength ? TRANSPORT_HEADER_BYTES + 2 * sizeHalfwords : FIXED_FRAME_BYTES;
}
