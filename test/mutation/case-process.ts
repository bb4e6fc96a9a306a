// The child process of a campaign. Its argument is the JSON of the options and the last case run.
import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { Worker } from 'node:worker_threads';

import { hasRecordings } from '@tornado/dev/recordings';

import { checkResult } from './check-result.ts';
import { getCpuTimeMs, sendEvent, type CampaignOptions, type CaseProgress } from './protocol.ts';
import { createRandom } from './random.ts';
import type { Target } from './target.ts';

const EXPECTED_ERROR_NAMES = ['FormatError', 'FormulaError'];
const MAX_REASON_LENGTH = 200;
/** A valid input is parsed again after this many cases, to detect state that a mutant corrupted. */
const STATE_CHECK_INTERVAL = 20;

const { options, lastCase }: { options: CampaignOptions; lastCase?: CaseProgress } = JSON.parse(
  process.argv[2],
);
const cpuDeadlineMs = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));

async function startWatchdog(): Promise<void> {
  const watchdog = new Worker(new URL('./watchdog.ts', import.meta.url), {
    workerData: { cpuDeadlineMs, maxMemoryBytes: options.maxMemoryBytes },
  });
  await once(watchdog, 'online');
  watchdog.unref();
}

async function listRemainingTargets(): Promise<Target[]> {
  const { TARGETS } = await import(options.targetsUrl);
  const recordedTargets = TARGETS.filter((target) => hasRecordings && target.readRecordedSeeds).map(
    (target) => ({
      ...target,
      name: `${target.name}-recorded`,
      createSeeds: target.readRecordedSeeds,
    }),
  );
  const namePattern = new RegExp(`^(${options.targetPattern})$`);
  const targets = [...TARGETS, ...recordedTargets].filter(({ name }) => namePattern.test(name));
  if (!lastCase) return targets;
  return targets.slice(targets.findIndex(({ name }) => name === lastCase.targetName));
}

/** For a failure that would affect later cases. The campaign continues in a new process. */
function exitWithFailure(reason: string): never {
  sendEvent({ type: 'failed', reason });
  process.exit(1);
}

async function parseWithinLimits(target: Target, input: unknown): Promise<unknown> {
  Atomics.store(cpuDeadlineMs, 0, getCpuTimeMs() + (target.maxCaseCpuMs ?? options.maxCaseCpuMs));
  try {
    return await target.parse(input);
  } finally {
    Atomics.store(cpuDeadlineMs, 0, 0);
    // Memory that is allocated but not yet written is not resident, so the watchdog misses it.
    if (process.memoryUsage().external > options.maxMemoryBytes) {
      exitWithFailure('Exceeded the memory limit');
    }
  }
}

async function runCase(target: Target, mutant: unknown): Promise<void> {
  try {
    checkResult(await parseWithinLimits(target, mutant), target.keysAllowingNaN);
    sendEvent({ type: 'accepted' });
  } catch (error) {
    if (EXPECTED_ERROR_NAMES.includes(error?.name)) sendEvent({ type: 'rejected' });
    else sendEvent({ type: 'failed', reason: String(error).slice(0, MAX_REASON_LENGTH) });
  }
}

async function runTarget(target: Target): Promise<void> {
  const seeds = await Promise.all(await target.createSeeds());
  const expectedResults = await Array.fromAsync(seeds, (seed) => target.parse(seed.validInput));
  checkResult(expectedResults, target.keysAllowingNaN);

  async function checkState(): Promise<void> {
    const result = await parseWithinLimits(target, seeds[0].validInput).catch((error) => error);
    if (isDeepStrictEqual(result, expectedResults[0])) return;
    exitWithFailure(`One of the last ${STATE_CHECK_INTERVAL} cases corrupted the parser's state`);
  }

  const isResumed = target.name === lastCase?.targetName;
  const startIndex = isResumed ? lastCase.caseIndex + 1 : options.firstCaseIndex;
  const endIndex = options.firstCaseIndex + options.caseCount;
  const endCpuMs = getCpuTimeMs() + (isResumed ? lastCase.remainingCpuMs : options.maxTargetCpuMs);
  for (let caseIndex = startIndex; caseIndex < endIndex; caseIndex++) {
    const remainingCpuMs = endCpuMs - getCpuTimeMs();
    if (remainingCpuMs <= 0) break;
    const random = createRandom(`${target.name}/${caseIndex}`);
    sendEvent({ type: 'started', targetName: target.name, caseIndex, remainingCpuMs });
    await runCase(target, await random.pickItem(seeds).createMutant(random));
    if ((caseIndex + 1) % STATE_CHECK_INTERVAL === 0) await checkState();
  }
  await checkState();
}

await startWatchdog();
for (const target of await listRemainingTargets()) await runTarget(target);
// A target can leave an idle thread behind.
process.exit(0);
