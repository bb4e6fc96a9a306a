// A thread of the case process. It can end a parser that never yields, including in WebAssembly.
import { workerData } from 'node:worker_threads';

import { getCpuTimeMs, sendEvent } from './protocol.ts';

const POLL_INTERVAL_MS = 20;

/** `cpuDeadlineMs[0]` is 0 while no parser runs. */
const { cpuDeadlineMs, maxMemoryBytes } = workerData;

function killProcess(reason: string): void {
  sendEvent({ type: 'failed', reason });
  process.kill(process.pid, 'SIGKILL');
}

setInterval(() => {
  const deadlineMs = Atomics.load(cpuDeadlineMs, 0);
  if (deadlineMs === 0) return;
  if (process.memoryUsage.rss() > maxMemoryBytes) killProcess('Exceeded the memory limit');
  if (getCpuTimeMs() > deadlineMs) killProcess('Exceeded the time limit');
}, POLL_INTERVAL_MS);
