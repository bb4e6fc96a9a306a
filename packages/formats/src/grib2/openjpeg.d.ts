declare module '@cornerstonejs/codec-openjpeg/decodewasmjs' {
  interface Decoder {
    getEncodedBuffer(byteCount: number): Uint8Array;
    decode(): void;
    getFrameInfo(): { width: number; height: number; bitsPerSample: number };
    /** A view of the WebAssembly heap, valid until `delete`. */
    getDecodedBuffer(): Uint8ClampedArray;
    delete(): void;
  }
  export default function loadOpenJpeg(options: {
    print: (line: string) => void;
  }): Promise<{ J2KDecoder: new () => Decoder }>;
}
