import { parseArgs } from 'node:util';

import { z } from 'zod';

import { StartupError } from './startup-error.ts';

const DEFAULT_API_PORT = 8080;

const portSchema = z.coerce.number().int().min(1).max(65_531).default(DEFAULT_API_PORT);
/** The zone is required: without one, the time would be read in the machine's zone. */
const timeSchema = z.iso
  .datetime({ offset: true })
  .or(z.iso.datetime({ offset: true, precision: -1 }));

export type WeatherSource =
  { kind: 'stand-in' } | { kind: 'replay'; startTimeMs: number } | { kind: 'live' };

export interface DevOptions {
  weatherSource: WeatherSource;
  ports: { api: number; app: number; tiles: number; store: number; push: number };
}

export function parseDevOptions(args: string[], environment: { PORT?: string }): DevOptions {
  const port = portSchema.safeParse(environment.PORT);
  if (!port.success) {
    throw new StartupError(`PORT is "${environment.PORT}": set it to a port number, such as 9000.`);
  }
  return {
    weatherSource: parseWeatherSource(args),
    ports: {
      api: port.data,
      app: port.data + 1,
      tiles: port.data + 2,
      store: port.data + 3,
      push: port.data + 4,
    },
  };
}

function parseWeatherSource(args: string[]): WeatherSource {
  const { at, live } = parseFlags(args);
  if (at === undefined) return { kind: live ? 'live' : 'stand-in' };
  if (live)
    throw new StartupError('Live feeds cannot be replayed: use "npm run dev -- --at TIME".');
  if (!timeSchema.safeParse(at).success) {
    throw new StartupError(
      `--at is "${at}": give a time with its zone, such as 1999-05-03T23:59Z.`,
    );
  }
  return { kind: 'replay', startTimeMs: Date.parse(at) };
}

function parseFlags(args: string[]) {
  try {
    return parseArgs({ args, options: { at: { type: 'string' }, live: { type: 'boolean' } } })
      .values;
  } catch (cause) {
    const usage = 'use "npm run dev" or "npm run dev -- --at 1999-05-03T23:59Z"';
    throw new StartupError(`Cannot read the arguments "${args.join(' ')}": ${usage}.`, { cause });
  }
}
