import { FormatError, type Problem } from '@tornado/model/problem';
import type { Sweep, Volume } from '@tornado/model/volume';

import { MAX_RECORD_COUNT, MAX_SWEEP_COUNT, MAX_VOLUME_BYTES } from './limits.ts';
import type { VolumeMetadata } from './message.ts';
import type { DecodedRecord } from './record.ts';
import { buildSweep, haveSameLayout, RADIAL_STATUS, type SweepSegment } from './segment.ts';

export interface DecodedVolume {
  volume: Volume;
  problems: Problem[];
}

/** Builds a volume from decoded records, which must be added in file order. */
export class VolumeAssembler {
  readonly #onSweep: ((sweep: Sweep) => void) | undefined;
  readonly #sweeps: Sweep[] = [];
  readonly #problems: Problem[] = [];
  #metadata: VolumeMetadata = {};
  #openSegments: SweepSegment[] = [];
  #hasVolumeEnded = false;
  #recordCount = 0;
  #expandedBytes = 0;
  #sweepBytes = 0;

  /** `onSweep` is called as soon as each sweep's last radial has been added. */
  constructor(onSweep?: (sweep: Sweep) => void) {
    this.#onSweep = onSweep;
  }

  /** The first value seen for each key is kept. */
  addMetadata(metadata: VolumeMetadata): void {
    this.#metadata = { ...metadata, ...this.#metadata };
  }

  addProblem(problem: Problem): void {
    this.#problems.push(problem);
  }

  /** Throws FormatError when the volume exceeds a limit. */
  addRecord(record: DecodedRecord): void {
    this.#recordCount++;
    this.#expandedBytes += record.expandedBytes;
    this.#enforceLimits();
    this.addMetadata(record.metadata);
    this.#problems.push(...record.problems);
    for (const segment of record.segments) this.#addSegment(segment);
  }

  finish(): DecodedVolume {
    this.#closeSweep();
    if (this.#sweeps.length === 0) {
      this.addProblem({ code: 'no-radials', message: 'The file holds no radials' });
    } else if (!this.#hasVolumeEnded) {
      const message = `The data ends in sweep ${this.#sweeps.length}, before the end-of-volume radial`;
      this.addProblem({ code: 'incomplete-volume', message });
    }
    const { siteId = null, antenna = null, vcp = null } = this.#metadata;
    return { volume: { siteId, antenna, vcp, sweeps: this.#sweeps }, problems: this.#problems };
  }

  #addSegment(segment: SweepSegment): void {
    if (this.#openSegments[0]?.elevationNumber !== segment.elevationNumber) this.#closeSweep();

    if (this.#openSegments.every((openSegment) => haveSameLayout(openSegment, segment))) {
      this.#openSegments.push(segment);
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
    const [firstSegment] = this.#openSegments;
    if (!firstSegment) return;

    const targetElevationDeg =
      this.#metadata.plannedElevationsDeg?.[firstSegment.elevationNumber - 1];
    const sweep = buildSweep(this.#openSegments, targetElevationDeg ?? null);
    this.#openSegments = [];
    this.#sweeps.push(sweep);
    for (const { codes } of Object.values(sweep.moments)) this.#sweepBytes += codes.byteLength;
    this.#enforceLimits();
    this.#onSweep?.(sweep);
  }

  #enforceLimits(): void {
    // Padding of short radials can make the sweeps larger than the messages that they came from.
    if (Math.max(this.#expandedBytes, this.#sweepBytes) > MAX_VOLUME_BYTES) {
      throw new FormatError(`The file expands past the limit of ${MAX_VOLUME_BYTES} bytes`);
    }
    if (this.#recordCount > MAX_RECORD_COUNT) {
      throw new FormatError(`The file exceeds the limit of ${MAX_RECORD_COUNT} records`);
    }
    if (this.#sweeps.length > MAX_SWEEP_COUNT) {
      throw new FormatError(`The file exceeds the limit of ${MAX_SWEEP_COUNT} sweeps`);
    }
  }
}
