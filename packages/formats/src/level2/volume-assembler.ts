import type { Problem } from '@tornado/model/problem';
import type { Moment, Sweep, Volume } from '@tornado/model/volume';

import {
  enforceLimit,
  MAX_PROBLEM_COUNT,
  MAX_RADIAL_COUNT,
  MAX_RECORD_COUNT,
  MAX_SWEEP_COUNT,
  MAX_VOLUME_BYTES,
} from './limits.ts';
import type { VolumeMetadata } from './message.ts';
import type { DecodedRecord } from './record.ts';
import { haveSameLayout, RADIAL_STATUS, type SweepSegment } from './segment.ts';
import { createSegmentedSweep, type SegmentedMoment } from './segmented-sweep.ts';

export interface DecodedVolume<MomentData = Moment> {
  volume: Volume<MomentData>;
  problems: Problem[];
}

/** Builds a volume from decoded records, which must be added in file order. */
export class VolumeAssembler {
  readonly #onSweep: ((sweep: Sweep<SegmentedMoment>) => void) | undefined;
  readonly #sweeps: Sweep<SegmentedMoment>[] = [];
  readonly #problems: Problem[] = [];
  #metadata: VolumeMetadata = {};
  #openSegments: SweepSegment[] = [];
  #hasVolumeEnded = false;
  #recordCount = 0;
  #expandedBytes = 0;
  #sweepBytes = 0;

  /** `onSweep` is called as soon as each sweep's last radial has been added. */
  constructor(onSweep?: (sweep: Sweep<SegmentedMoment>) => void) {
    this.#onSweep = onSweep;
  }

  /** The first value seen for each key is kept. */
  addMetadata(metadata: VolumeMetadata): void {
    this.#metadata = { ...metadata, ...this.#metadata };
  }

  /** Throws FormatError past MAX_PROBLEM_COUNT. */
  addProblem(problem: Problem): void {
    this.#problems.push(problem);
    enforceLimit(this.#problems.length, MAX_PROBLEM_COUNT, 'problems');
  }

  /** Throws FormatError when the volume exceeds a limit. */
  addRecord(record: DecodedRecord): void {
    this.#recordCount++;
    this.#expandedBytes += record.expandedBytes;
    enforceLimit(this.#recordCount, MAX_RECORD_COUNT, 'records');
    enforceLimit(this.#expandedBytes, MAX_VOLUME_BYTES, 'expanded bytes');
    this.addMetadata(record.metadata);
    for (const problem of record.problems) this.addProblem(problem);
    for (const segment of record.segments) this.#addSegment(segment);
  }

  finish(): DecodedVolume<SegmentedMoment> {
    this.#closeSweep();
    if (this.#sweeps.length === 0) {
      this.addProblem({ code: 'no-radials', message: 'The file holds no radials' });
    } else if (!this.#hasVolumeEnded) {
      const message = `The data ends in sweep ${this.#sweeps.length}, before the end-of-volume radial`;
      this.addProblem({ code: 'incomplete-volume', message });
    }
    return this.getVolume();
  }

  /** The sweeps that have ended so far, and the problems found so far. */
  getVolume(): DecodedVolume<SegmentedMoment> {
    const { siteId = null, antenna = null, vcp = null } = this.#metadata;
    return { volume: { siteId, antenna, vcp, sweeps: this.#sweeps }, problems: this.#problems };
  }

  /** The radials so far of the sweep that has not ended. */
  getOpenSweep(): Sweep<SegmentedMoment> | undefined {
    const [firstSegment] = this.#openSegments;
    if (!firstSegment) return undefined;
    const targetElevationDeg =
      this.#metadata.plannedElevationsDeg?.[firstSegment.elevationNumber - 1];
    return createSegmentedSweep(this.#openSegments, targetElevationDeg ?? null);
  }

  #addSegment(segment: SweepSegment): void {
    if (this.#openSegments[0]?.elevationNumber !== segment.elevationNumber) {
      this.#reportUnfinishedSweep();
      this.#closeSweep();
    }

    if (this.#openSegments.every((openSegment) => haveSameLayout(openSegment, segment))) {
      this.#openSegments.push(segment);
      const radialCount = this.#openSegments.reduce((sum, { radials }) => sum + radials.length, 0);
      enforceLimit(radialCount, MAX_RADIAL_COUNT, 'radials in a sweep');
    } else {
      const message = `Skipped ${segment.radials.length} radial(s) whose gate layout differs from the rest of elevation ${segment.elevationNumber}`;
      this.addProblem({ code: 'inconsistent-radials', message });
    }

    const lastStatus = segment.radials.at(-1)?.status;
    this.#hasVolumeEnded ||= lastStatus === RADIAL_STATUS.volumeEnd;
    if (lastStatus === RADIAL_STATUS.sweepEnd || lastStatus === RADIAL_STATUS.volumeEnd) {
      this.#closeSweep();
    }
  }

  #closeSweep(): void {
    const sweep = this.getOpenSweep();
    if (!sweep) return;

    this.#reportMissingRadials(sweep);
    this.#openSegments = [];
    this.#sweeps.push(sweep);
    this.#enforceSweepLimits(sweep);
    this.#onSweep?.(sweep);
  }

  #reportUnfinishedSweep(): void {
    const segment = this.#openSegments.at(-1);
    if (!segment) return;
    const message = `Elevation ${segment.elevationNumber} ends early, at radial ${segment.radials.at(-1)?.azimuthNumber}`;
    this.addProblem({ code: 'missing-radials', message });
  }

  #reportMissingRadials({ azimuthsDeg, elevationNumber }: Sweep<SegmentedMoment>): void {
    const lastAzimuthNumber = this.#openSegments.at(-1)!.radials.at(-1)!.azimuthNumber;
    const missingCount = lastAzimuthNumber - azimuthsDeg.length;
    if (missingCount <= 0) return;
    const message = `Elevation ${elevationNumber} lacks ${missingCount} of ${lastAzimuthNumber} radials`;
    this.addProblem({ code: 'missing-radials', message });
  }

  #enforceSweepLimits({ azimuthsDeg, moments }: Sweep<SegmentedMoment>): void {
    enforceLimit(this.#sweeps.length, MAX_SWEEP_COUNT, 'sweeps');
    // Padding of short radials can make the sweeps larger than the messages that they came from.
    for (const { gateCount, bytesPerGate } of Object.values(moments)) {
      this.#sweepBytes += azimuthsDeg.length * gateCount * bytesPerGate;
    }
    enforceLimit(this.#sweepBytes, MAX_VOLUME_BYTES, 'expanded bytes');
  }
}
