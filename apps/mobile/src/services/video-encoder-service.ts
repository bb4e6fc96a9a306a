export interface VideoFormat {
  /** In pixels. Hardware encoders need multiples of 16. */
  width: number;
  height: number;
  framesPerSecond: number;
  bitsPerSecond: number;
}

interface VideoInput extends VideoFormat {
  /** Each returns one frame's RGBA pixels. They are called in order, and a rejection cancels. */
  frames: (() => Promise<Uint8Array>)[];
}

export interface VideoEncoderService {
  isSupported(): Promise<boolean>;
  /** Returns H.264 in an MP4 file. */
  encodeVideo(input: VideoInput): Promise<Uint8Array>;
}
