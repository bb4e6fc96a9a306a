import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import {
  EVENT_FILE_DESCRIPTOR,
  type CampaignOptions,
  type CaseEvent,
  type CaseProgress,
} from './protocol.ts';

const CASE_PROCESS_PATH = fileURLToPath(new URL('./case-process.ts', import.meta.url));
/** With V8's defaults, the uncollected garbage of earlier cases would reach the memory limit. */
const HEAP_FLAGS = ['--max-old-space-size=256', '--max-semi-space-size=16'];
const MAX_ERROR_OUTPUT_LENGTH = 2000;

const DEFAULT_OPTIONS: CampaignOptions = {
  targetsUrl: new URL('./targets/all.ts', import.meta.url).href,
  targetPattern: '.*',
  firstCaseIndex: 0,
  caseCount: 1,
  maxTargetCpuMs: 60_000,
  maxCaseCpuMs: 3000,
  maxMemoryBytes: 768 * 2 ** 20,
};

interface TargetResult {
  acceptedCount: number;
  rejectedCount: number;
  /** Each starts with the `NAME:INDEX` that reproduces it. */
  failures: string[];
}

interface Campaign {
  options: CampaignOptions;
  /** By target name. */
  results: Map<string, TargetResult>;
  onFailure?: (failure: string) => void;
}

/** Runs mutants of each target's seeds in a child process, which is replaced whenever it dies. */
export async function runCampaign(
  overrides: Partial<CampaignOptions>,
  onFailure?: Campaign['onFailure'],
): Promise<Campaign['results']> {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const campaign: Campaign = { options, results: new Map(), onFailure };
  let fatalCase: CaseProgress | undefined;
  do {
    fatalCase = await runCaseProcess(campaign, fatalCase);
  } while (fatalCase);
  return campaign.results;
}

function recordEvent(
  { results, onFailure }: Campaign,
  { targetName, caseIndex }: CaseProgress,
  event: CaseEvent,
) {
  const result = results.get(targetName) ?? { acceptedCount: 0, rejectedCount: 0, failures: [] };
  results.set(targetName, result);
  if (event.type === 'accepted') result.acceptedCount++;
  if (event.type === 'rejected') result.rejectedCount++;
  if (event.type !== 'failed') return;
  result.failures.push(`${targetName}:${caseIndex} ${event.reason}`);
  onFailure?.(result.failures.at(-1)!);
}

/** Continues after `lastCase`. Returns the case that ended the process early, if any. */
async function runCaseProcess(
  campaign: Campaign,
  lastCase: CaseProgress | undefined,
): Promise<CaseProgress | undefined> {
  const { options } = campaign;
  const child = spawn(
    process.execPath,
    [...HEAP_FLAGS, CASE_PROCESS_PATH, JSON.stringify({ options, lastCase })],
    {
      stdio: ['ignore', 'ignore', 'pipe', 'pipe'],
    },
  );
  const completion = Promise.all([text(child.stderr!), once(child, 'close')]);

  let currentCase: CaseProgress | undefined;
  let event: CaseEvent | undefined;
  const lines = createInterface({ input: child.stdio[EVENT_FILE_DESCRIPTOR] as Readable });
  for await (const line of lines) {
    event = JSON.parse(line) as CaseEvent;
    if (event.type === 'started') currentCase = event;
    if (currentCase) recordEvent(campaign, currentCase, event);
  }

  const [errorOutput] = await completion;
  if (child.exitCode === 0) return undefined;
  const reason = `The process ended with ${child.signalCode ?? child.exitCode}: ${errorOutput.slice(-MAX_ERROR_OUTPUT_LENGTH)}`;
  // Between cases, the fault is in a target's seeds and would recur in a new process.
  if (!currentCase || event?.type === 'accepted' || event?.type === 'rejected') {
    throw new Error(reason);
  }
  if (event?.type === 'started') recordEvent(campaign, currentCase, { type: 'failed', reason });
  return currentCase;
}
