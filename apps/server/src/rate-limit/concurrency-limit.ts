/** Counts what is in progress in this process, in total and for each client network. */
export class ConcurrencyLimit {
  readonly #maxCount: number;
  readonly #maxCountPerNetwork: number;
  readonly #countsByNetwork = new Map<string, number>();
  #totalCount = 0;

  constructor(limits: { maxCount: number; maxCountPerNetwork: number }) {
    this.#maxCount = limits.maxCount;
    this.#maxCountPerNetwork = limits.maxCountPerNetwork;
  }

  hasCapacity(network: string): boolean {
    const networkCount = this.#countsByNetwork.get(network) ?? 0;
    return this.#totalCount < this.#maxCount && networkCount < this.#maxCountPerNetwork;
  }

  /** Returns the function that releases the slot. Call that once. */
  acquireSlot(network: string): () => void {
    this.#changeCount(network, 1);
    return () => this.#changeCount(network, -1);
  }

  #changeCount(network: string, change: number): void {
    this.#totalCount += change;
    const count = (this.#countsByNetwork.get(network) ?? 0) + change;
    if (count > 0) this.#countsByNetwork.set(network, count);
    else this.#countsByNetwork.delete(network);
  }
}
