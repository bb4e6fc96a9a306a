import { expect, it } from 'vitest';

import { parseDevOptions } from './options.ts';

it('defaults to stand-in weather on ports 8080 to 8084', () => {
  expect(parseDevOptions([], {})).toEqual({
    weatherSource: { kind: 'stand-in' },
    ports: { api: 8080, app: 8081, tiles: 8082, store: 8083, push: 8084 },
  });
});

it.each(['1999-05-03T23:59Z', '1999-05-03T23:59:00Z', '1999-05-03T18:59-05:00'])(
  'replays from --at %s',
  (time) => {
    expect(parseDevOptions(['--at', time], {}).weatherSource).toEqual({
      kind: 'replay',
      startTimeMs: Date.UTC(1999, 4, 3, 23, 59),
    });
  },
);

it.each([
  [['--at', '1999-05-03T23:59'], 'give a time with its zone'],
  [['--at'], 'Cannot read the arguments'],
  [['--live', '--at', '1999-05-03T23:59Z'], 'Live feeds cannot be replayed'],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseDevOptions(args, {})).toThrow(expectedMessage);
});

it('rejects a PORT that is not a number', () => {
  expect(() => parseDevOptions([], { PORT: 'http' })).toThrow('set it to a port number');
});
