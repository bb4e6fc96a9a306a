import { randomUUID } from 'node:crypto';

import { MS_PER_DAY } from '@tornado/model/units';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import {
  createEmail,
  startAccountBackend,
  type AccountBackend,
} from '../../test/account-backend.ts';
import { createServerContext } from '../context.ts';
import { getInstallKey } from '../installs/install-key.ts';
import { createKeyedHasher } from '../keyed-hash.ts';
import { parseSettings } from '../settings.ts';
import { deleteExpiredData } from './retention-job.ts';

const ACCOUNT_TABLES = [
  'sessions',
  'sign_in_codes',
  'subscription_checks',
  'subscription_holders',
  'subscriptions',
  'users',
];
const INSTALL_HEADERS = { 'x-install-id': randomUUID(), 'x-device-secret': randomUUID() };
const EMAIL = createEmail();
const UNDELIVERABLE_EMAIL = 'nobody@example.invalid';

let backend: AccountBackend;
let device: Awaited<ReturnType<AccountBackend['createDevice']>>;
let purchaseToken: string;

// One person signs in, buys, meets mail and store failures, and sends a careless diagnostic.
beforeAll(async () => {
  backend = await startAccountBackend();
  device = await backend.createDevice(EMAIL);
  purchaseToken = backend.accounts.googlePlay.createSubscription('pro');
  await device.submitReceipt('google', purchaseToken);
  backend.accounts.googlePlay.isAvailable = false;
  await device.submitReceipt('google', purchaseToken);
  await backend.post('/auth/otp/request', { email: UNDELIVERABLE_EMAIL }, INSTALL_HEADERS);

  const events = [
    { kind: 'error', detail: `Error: ${EMAIL} ${device.session.user.id} at 35.3395,-97.4867` },
  ];
  await backend.post(
    '/diagnostics',
    { appVersion: '1.0.0', platform: 'ios', events },
    { ...INSTALL_HEADERS, ...device.getHeaders() },
  );
});
afterAll(() => backend.stop());

/** Includes the job queue's tables, whose names are qualified with their schema. */
async function listTablesWithColumn(namePattern: string) {
  const rows = await backend.queryRows(
    `select distinct format('%I.%I', table_schema, table_name)::regclass::text as table_name
     from information_schema.columns
     where table_schema not in ('pg_catalog', 'information_schema') and column_name ~ $1
     order by 1`,
    [namePattern],
  );
  return rows.map((row) => row.table_name);
}

async function listTablesContaining(text: string) {
  const queries = (await listTablesWithColumn('')).map(
    (name) => `select '${name}' as table_name from ${name} entry where strpos(entry::text, $1) > 0`,
  );
  const rows = await backend.queryRows(`${queries.join(' union ')} order by 1`, [text]);
  return rows.map((row) => row.table_name);
}

test('only account tables have a column for a user, session or subscription', async () => {
  const tableNames = await listTablesWithColumn('user|account|email|session|subscription');
  expect(ACCOUNT_TABLES).toEqual(expect.arrayContaining(tableNames));
});

test('no account table has a column for an install, place, share or diagnostic', async () => {
  const tableNames = await listTablesWithColumn(
    '(^|_)(install|device|lat|lon|place|share|push|diagnostic)',
  );
  expect(tableNames.filter((name) => ACCOUNT_TABLES.includes(name))).toEqual([]);
});

test('no foreign key joins an account table to any other table', async () => {
  const foreignKeys = await backend.queryRows(
    `select conname from pg_constraint where contype = 'f'
     and (conrelid::regclass::text = any($1)) <> (confrelid::regclass::text = any($1))`,
    [ACCOUNT_TABLES],
  );
  expect(foreignKeys).toEqual([]);
});

test('a user’s id and address are stored only in account tables', async () => {
  expect(await listTablesContaining(device.session.user.id)).toEqual([
    'sessions',
    'subscription_holders',
    'users',
  ]);
  expect(await listTablesContaining(EMAIL)).toEqual(['users']);
});

function listUnstorableValues() {
  return [
    ...Object.values(INSTALL_HEADERS),
    UNDELIVERABLE_EMAIL,
    purchaseToken,
    device.session.refreshToken,
    '35.3395',
  ];
}

test('no table holds an install id, a credential, a position or a network address', async () => {
  for (const value of [...listUnstorableValues(), '127.0.0.1']) {
    expect(await listTablesContaining(value), value).toEqual([]);
  }
});

test('a sign-in code is stored hashed', async () => {
  const code = await backend.requestCode(createEmail());
  expect(JSON.stringify(await backend.queryRows('select * from sign_in_codes'))).not.toContain(
    code,
  );
});

test('the log reports failures without any identifier', () => {
  const log = backend.logLines.join('');
  expect(log).toContain('The mail server failed');
  expect(log).toContain('The store is unavailable');
  for (const value of [...listUnstorableValues(), EMAIL, device.session.user.id])
    expect(log).not.toContain(value);
});

test('an install’s key differs by feature and by device secret', () => {
  const context = { computeKeyedHash: createKeyedHasher('secret') };
  const otherSecretHeaders = { ...INSTALL_HEADERS, 'x-device-secret': randomUUID() };
  const keys = new Set([
    getInstallKey(context, { headers: INSTALL_HEADERS }, 'shares'),
    getInstallKey(context, { headers: INSTALL_HEADERS }, 'push'),
    getInstallKey(context, { headers: otherSecretHeaders }, 'shares'),
  ]);
  expect(keys.size).toBe(3);
});

test('retention deletes expired rows and keeps accounts', async () => {
  const anonymousDevice = await backend.createDevice();
  await backend.post('/auth/sign-out', { refreshToken: anonymousDevice.session.refreshToken });
  const countRows = async (tableName: string) =>
    (await backend.queryRows(`select from ${tableName}`)).length;
  expect(await countRows('diagnostic_events')).toBe(1);

  backend.clock.advanceTime(30 * MS_PER_DAY);
  await using cleanup = new AsyncDisposableStack();
  const settings = parseSettings(backend.environment);
  const logger = pino({ level: 'silent' });
  await deleteExpiredData(
    await createServerContext({ settings, clock: backend.clock, logger, cleanup }),
  );

  const tableNames = [
    'diagnostic_events',
    'sign_in_codes',
    'rate_limit_counters',
    'users',
    'sessions',
  ];
  expect(await Promise.all(tableNames.map(countRows))).toEqual([0, 0, 0, 1, 1]);
});
