/**
 * Frees the whole buffer behind `bytes`, which nothing may use afterwards. Left to the garbage
 * collector, the temporary buffers of one volume force about ten major collections.
 */
export function releaseBuffer(bytes: Uint8Array): void {
  if (bytes.buffer instanceof ArrayBuffer) bytes.buffer.transfer(0);
}
