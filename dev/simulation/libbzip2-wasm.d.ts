declare module 'libbzip2-wasm' {
  export interface Bzip2 {
    /** `error` is libbz2's status code; 0 is success. */
    compressBZ2: (
      bytes: Uint8Array,
      blockSize100k: number,
      workFactor: number,
    ) => { error: number; error_msg: string; output: Uint8Array };
  }
  export default function loadBzip2(): { then(onLoad: (bzip2: Bzip2) => void): void };
}
