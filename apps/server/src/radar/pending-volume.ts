import type { ScanDetail } from '@tornado/model/radar-api';
import { groupSweepsIntoCuts } from '@tornado/science/cuts';

import type { PackedCut, PackedSweep } from './packed-sweep.ts';

/** Whether a cut that may still gain sweeps already has what the caller needs. */
export type CutPredicate = (cut: PackedCut) => boolean;

/** A volume that is being decoded. Readers wait for the part that they need, not for all of it. */
export class PendingVolume {
  readonly #sweeps: PackedSweep[] = [];
  #cuts: PackedCut[] = [];
  #outcome: { detail: ScanDetail } | { error: unknown } | undefined;
  #nextChange = Promise.withResolvers<void>();

  addSweep(sweep: PackedSweep): void {
    this.#sweeps.push(sweep);
    this.#cuts = groupSweepsIntoCuts(this.#sweeps);
    this.#notifyReaders();
  }

  finish(detail: ScanDetail): void {
    this.#outcome = { detail };
    this.#notifyReaders();
  }

  fail(error: unknown): void {
    this.#outcome = { error };
    this.#notifyReaders();
  }

  async waitForDetail(): Promise<ScanDetail> {
    while (!this.#outcome) await this.#nextChange.promise;
    if ('error' in this.#outcome) throw this.#outcome.error;
    return this.#outcome.detail;
  }

  /** Resolves once the cut is complete or sufficient; to undefined if the volume ends without it. */
  async waitForCut(cutIndex: number, isSufficient?: CutPredicate): Promise<PackedCut | undefined> {
    while (true) {
      const cut = this.#cuts[cutIndex];
      const hasNextCut = cutIndex + 1 < this.#cuts.length;
      if (cut && (hasNextCut || isSufficient?.(cut))) return cut;
      if (this.#outcome && 'error' in this.#outcome) throw this.#outcome.error;
      if (this.#outcome) return cut;
      await this.#nextChange.promise;
    }
  }

  #notifyReaders(): void {
    this.#nextChange.resolve();
    this.#nextChange = Promise.withResolvers();
  }
}
