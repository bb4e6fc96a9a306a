declare module '@cornerstonejs/codec-openjpeg/wasmjs' {
  interface Encoder {
    getDecodedBuffer(frame: {
      width: number;
      height: number;
      bitsPerSample: number;
      componentCount: number;
      isSigned: boolean;
    }): Uint8Array;
    encode(): void;
    /** A view of the WebAssembly heap, valid until `delete`. */
    getEncodedBuffer(): Uint8Array;
    delete(): void;
  }
  export default function loadOpenJpeg(options: {
    print: (line: string) => void;
  }): Promise<{ J2KEncoder: new () => Encoder }>;
}
