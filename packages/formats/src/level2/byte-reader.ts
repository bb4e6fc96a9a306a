export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Reads exact lengths from a source that arrives in chunks of any size. */
export class ByteReader {
  readonly #chunks: AsyncGenerator<Uint8Array>;
  #buffered: Buffer = Buffer.alloc(0);

  constructor(source: ByteSource) {
    this.#chunks = (async function* () {
      for await (const chunk of source) yield chunk;
    })();
  }

  /** Returns the next `length` bytes without consuming them; fewer only at the end of the source. */
  async peek(length: number): Promise<Buffer> {
    const parts: Uint8Array[] = [this.#buffered];
    let availableBytes = this.#buffered.length;
    while (availableBytes < length) {
      const result = await this.#chunks.next();
      if (result.done) break;
      parts.push(result.value);
      availableBytes += result.value.length;
    }
    if (parts.length > 1) this.#buffered = Buffer.concat(parts);
    return this.#buffered.subarray(0, length);
  }

  /** Consumes the next `length` bytes; fewer only at the end of the source. */
  async read(length: number): Promise<Buffer> {
    const bytes = await this.peek(length);
    this.#buffered = this.#buffered.subarray(bytes.length);
    return bytes;
  }

  async *readRemaining(): AsyncGenerator<Uint8Array> {
    yield await this.read(this.#buffered.length);
    yield* this.#chunks;
  }
}
