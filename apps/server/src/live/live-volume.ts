import type { DecodedRecord } from '@tornado/formats/level2/record';
import { VolumeAssembler } from '@tornado/formats/level2/volume-assembler';
import type { ScanDetail, ScanSummary } from '@tornado/model/radar-api';
import { groupSweepsIntoCuts, isSameTilt } from '@tornado/science/cuts';
import { summarizeCut } from '@tornado/science/patches/products';

import { getLastClassInputIndex } from '../analysis/volume-analysis.ts';
import type { PackedCut, PackedSweep } from '../radar/packed-sweep.ts';

/** The radials that one record added to a sweep. */
export interface WedgeSource {
  /** The cut as it was after that record. Its last sweep ends with these radials. */
  cut: PackedCut;
  firstRadialIndex: number;
}

/** One process's copy of a logged volume, assembled as far as the log goes. */
export class LiveVolume {
  /** Finished sweeps only, so that nothing served from them ever changes. */
  readonly sweeps: PackedSweep[] = [];
  readonly wedges: WedgeSource[] = [];
  /** Replaced when a sweep or the volume ends. */
  detail: ScanDetail;
  lastChunkNumber = 0;

  readonly #summary: ScanSummary;
  readonly #assembler = new VolumeAssembler((sweep) => this.sweeps.push(sweep));
  #plannedElevationsDeg: number[] | undefined;
  #cuts: PackedCut[] = [];

  constructor(summary: ScanSummary) {
    this.#summary = summary;
    this.detail = this.#describeVolume(0);
  }

  get hasEnded(): boolean {
    return this.detail.completeCutCount === undefined;
  }

  getCut(cutIndex: number): PackedCut | undefined {
    return this.#cuts[cutIndex];
  }

  /** The wedges of the sweep that the antenna is on. */
  listOpenWedges(): WedgeSource[] {
    if (!this.#assembler.getOpenSweep()) return [];
    return this.wedges.slice(this.wedges.findLastIndex((wedge) => wedge.firstRadialIndex === 0));
  }

  /** Ignores a chunk that it already has, so concurrent readers of the log need no lock. */
  addChunk(chunkNumber: number, records: DecodedRecord[]): void {
    if (chunkNumber <= this.lastChunkNumber) return;
    this.lastChunkNumber = chunkNumber;
    for (const record of records) this.#addRecord(record);
  }

  endVolume(): void {
    if (this.hasEnded) return;
    this.#assembler.finish();
    this.#cuts = groupSweepsIntoCuts(this.sweeps);
    this.detail = this.#describeVolume(undefined);
  }

  #addRecord(record: DecodedRecord): void {
    const previousSweep = this.#assembler.getOpenSweep();
    const previousSweepCount = this.sweeps.length;
    this.#plannedElevationsDeg ??= record.metadata.plannedElevationsDeg;
    this.#assembler.addRecord(record);
    if (record.segments.length === 0) return;

    const allSweeps = this.sweeps.concat(this.#assembler.getOpenSweep() ?? []);
    const isSameSweep = previousSweep?.elevationNumber === allSweeps.at(-1)!.elevationNumber;
    this.wedges.push({
      cut: groupSweepsIntoCuts(allSweeps).at(-1)!,
      firstRadialIndex: isSameSweep ? previousSweep.azimuthsDeg.length : 0,
    });

    if (this.sweeps.length === previousSweepCount) return;
    this.#cuts = groupSweepsIntoCuts(this.sweeps);
    this.detail = this.#describeVolume(this.#cuts.length - (this.#mayExtendLastCut() ? 1 : 0));
  }

  /** The scan plan tells that a cut is complete one sweep sooner than the next cut would. */
  #mayExtendLastCut(): boolean {
    const nextElevationDeg = this.#plannedElevationsDeg?.[this.sweeps.at(-1)!.elevationNumber];
    return (
      nextElevationDeg === undefined || isSameTilt(this.#cuts.at(-1)!.tiltDeg, nextElevationDeg)
    );
  }

  #describeVolume(completeCutCount: number | undefined): ScanDetail {
    const { volume, problems } = this.#assembler.getVolume();
    const cuts = this.#cuts.map(summarizeCut);
    for (const { cutIndex, sweepTimesMs } of cuts) {
      const hasClassInputs = getLastClassInputIndex(cutIndex) < (completeCutCount ?? Infinity);
      if (!hasClassInputs) delete sweepTimesMs.HCA;
    }
    return { ...this.#summary, vcp: volume.vcp, cuts, completeCutCount, problems: [...problems] };
  }
}
