// The entry point of `npm run check:feeds`.
import { parseArgs } from 'node:util';

import { findSite } from '@tornado/model/sites';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@tornado/model/units';

import { systemClock } from '../system-clock.ts';
import { FEED_CHECKS, runChecks, type CheckResult } from './run-checks.ts';

const USAGE = 'Usage: npm run check:feeds -- [--site KTLX] [--timeout SECONDS] [NAME...]';
const CHECK_NAMES = FEED_CHECKS.map(({ name }) => name);

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      site: { type: 'string', default: 'KTLX' },
      timeout: { type: 'string', default: '60' },
    },
  });
  const site = findSite(values.site.toUpperCase());
  if (!site) throw new Error(`Unknown --site ${values.site}`);
  const timeoutMs = Number(values.timeout) * MS_PER_SECOND;
  if (!(timeoutMs > 0)) throw new Error(`--timeout ${values.timeout} is not a positive number`);
  const unknownName = positionals.find((name) => !CHECK_NAMES.includes(name));
  if (unknownName)
    throw new Error(`Unknown check ${unknownName}; expected one of ${CHECK_NAMES.join(', ')}`);

  const names = positionals.length > 0 ? positionals : CHECK_NAMES;
  return { site, timeoutMs, checks: FEED_CHECKS.filter(({ name }) => names.includes(name)) };
}

function formatAge(ageMs: number): string {
  if (ageMs < 2 * MS_PER_MINUTE) return `${Math.round(ageMs / MS_PER_SECOND)} s`;
  if (ageMs < 2 * MS_PER_HOUR) return `${Math.round(ageMs / MS_PER_MINUTE)} min`;
  if (ageMs < 2 * MS_PER_DAY) return `${Math.round(ageMs / MS_PER_HOUR)} h`;
  return `${Math.round(ageMs / MS_PER_DAY)} d`;
}

function formatResult({ status, name, dataAgeMs, durationMs, detail }: CheckResult): string {
  return [
    status.padEnd(7),
    name.padEnd(20),
    `age ${dataAgeMs === undefined ? '-' : formatAge(dataAgeMs)}`.padEnd(11),
    `${Math.round(durationMs)} ms`.padStart(8),
    detail,
  ].join('  ');
}

try {
  const options = { ...parseOptions(), environment: process.env, clock: systemClock };
  for await (const result of runChecks(options)) {
    console.log(formatResult(result));
    if (result.status === 'failed' || result.status === 'stale') process.exitCode = 1;
  }
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
// A check that timed out may still hold a connection.
process.exit();
