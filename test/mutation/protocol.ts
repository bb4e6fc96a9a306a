import { writeSync } from 'node:fs';

/** Standard output is not used, because WebAssembly libraries print to it. */
export const EVENT_FILE_DESCRIPTOR = 3;

export interface CampaignOptions {
  /** The URL of a module that exports `TARGETS`. */
  targetsUrl: string;
  /** A regular expression for the whole name of each target to run. */
  targetPattern: string;
  firstCaseIndex: number;
  /** For each target, as is `maxTargetCpuMs`. A target ends at whichever it reaches first. */
  caseCount: number;
  maxTargetCpuMs: number;
  /** CPU time, unlike elapsed time, does not depend on the machine's load. */
  maxCaseCpuMs: number;
  /** Applies to the resident memory of the process, and to its buffers and WebAssembly memory. */
  maxMemoryBytes: number;
}

export interface CaseProgress {
  targetName: string;
  caseIndex: number;
  /** What is left of `maxTargetCpuMs`, for the next process if this case is fatal. */
  remainingCpuMs: number;
}

export type CaseEvent =
  | ({ type: 'started' } & CaseProgress)
  | { type: 'accepted' | 'rejected' }
  | { type: 'failed'; reason: string };

/** Synchronous, so that the event arrives even if the process is killed next. */
export function sendEvent(event: CaseEvent): void {
  writeSync(EVENT_FILE_DESCRIPTOR, `${JSON.stringify(event)}\n`);
}

export function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return Math.round((user + system) / 1000);
}
