import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import { decodeJwt } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import {
  createEmail,
  postJson,
  startAccountBackend,
  type AccountBackend,
} from '../../test/account-backend.ts';
import { startServer, type RunningServer } from '../server.ts';
import { ROTATION_GRACE_MS } from './token-rotation.ts';

let backend: AccountBackend;
/** Shares the backend's database, and trusts a proxy on loopback. */
let secondServer: RunningServer;

beforeAll(async () => {
  backend = await startAccountBackend();
  const environment = { ...backend.environment, LOG_LEVEL: 'silent', TRUSTED_PROXIES: '127.0.0.1' };
  secondServer = await startServer({ environment, clock: backend.clock });
});
afterAll(async () => {
  await secondServer.stop();
  await backend.stop();
});
// Resets the limits per network.
beforeEach(() => backend.clock.advanceTime(MS_PER_HOUR));

const verifyCode = (email: string, code: string) =>
  backend.post('/auth/otp/verify', { email, code });
const refreshWith = (refreshToken: string) => backend.post('/auth/token/refresh', { refreshToken });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');
const INVALID_CODE = { status: 400, body: { code: 'invalid-code' } };

function runConcurrently<Result>(count: number, run: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

function countStatus(responses: { status: number }[], status: number) {
  return responses.filter((response) => response.status === status).length;
}

describe('sign-in', () => {
  test('an anonymous session is Free, and its token says so', async () => {
    const { user, accessToken } = (await backend.createDevice()).session;
    expect(user.email).toBeNull();
    expect(decodeJwt(accessToken)).toMatchObject({
      sub: user.id,
      tier: 'free',
      tierExpiresAt: null,
    });
  });

  test('an address names one account regardless of case and outer spaces', async () => {
    const { session } = await backend.createDevice('spotter@example.com');
    await backend.post('/auth/otp/request', { email: ' Spotter@Example.COM\n' });
    const code = backend.accounts.mail.getLatestCode('spotter@example.com');
    expect((await verifyCode('SPOTTER@example.com ', code)).body.user).toEqual(session.user);
  });

  test('a pasted code with spaces works', async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    expect((await verifyCode(email, ` ${code.slice(0, 3)}\u00A0${code.slice(3)}\n`)).status).toBe(
      200,
    );
  });

  test('known and unknown addresses get the same reply', async () => {
    const knownEmail = createEmail();
    await backend.createDevice(knownEmail);
    for (const email of [knownEmail, createEmail()]) {
      expect(await backend.post('/auth/otp/request', { email })).toMatchObject({
        status: 204,
        body: undefined,
      });
    }
  });

  test.each(['spotter', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      expect((await backend.post('/auth/otp/request', { email })).status).toBe(400);
    },
  );

  test('refuses a wrong code', async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    expect(await verifyCode(email, getWrongCode(code))).toMatchObject(INVALID_CODE);
  });

  test("refuses another address's code", async () => {
    expect(await verifyCode(createEmail(), await backend.requestCode(createEmail()))).toMatchObject(
      INVALID_CODE,
    );
  });

  test('refuses an expired code', async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    backend.clock.advanceTime(10 * MS_PER_MINUTE);
    expect(await verifyCode(email, code)).toMatchObject(INVALID_CODE);
  });

  test('a code works once, even when submitted concurrently', async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    expect(countStatus(await runConcurrently(4, () => verifyCode(email, code)), 200)).toBe(1);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i guesses over two servers, the right code gets %i', async (guessCount, status) => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    await runConcurrently(guessCount, (index) =>
      postJson(`${index % 2 ? backend.url : secondServer.url}/auth/otp/verify`, {
        email,
        code: getWrongCode(code),
      }),
    );
    expect((await verifyCode(email, code)).status).toBe(status);
  });

  test('a sign-in whose reply is lost completes at the next refresh', async () => {
    const email = createEmail();
    const { refreshToken } = (await backend.createDevice()).session;
    await backend.post('/auth/otp/verify', {
      email,
      code: await backend.requestCode(email),
      refreshToken,
    });
    expect((await refreshWith(refreshToken)).body.user.email).toBe(email);
  });
});

describe('rate limits', () => {
  test('an address gets five codes an hour over two servers', async () => {
    const email = createEmail();
    const responses = await runConcurrently(8, (index) =>
      postJson(`${index % 2 ? backend.url : secondServer.url}/auth/otp/request`, { email }),
    );
    expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 3]);
  });

  test('a refused request succeeds after its Retry-After delay', async () => {
    const email = createEmail();
    const requestCode = () => backend.post('/auth/otp/request', { email });
    await runConcurrently(5, requestCode);
    const { headers } = await requestCode();
    backend.clock.advanceTime(Number(headers.get('retry-after')) * 1000);
    expect((await requestCode()).status).toBe(204);
  });

  const requestCodeFrom = (address: string, email: string) =>
    postJson(`${secondServer.url}/auth/otp/request`, { email }, { 'x-forwarded-for': address });

  test('requests from another network do not lock out the owner of an address', async () => {
    const email = createEmail();
    await runConcurrently(51, () => requestCodeFrom('198.51.100.1', email));
    expect((await requestCodeFrom('198.51.100.2', email)).status).toBe(204);
  });

  test('an address gets 50 codes a day from all networks together', async () => {
    const email = createEmail();
    const responses = await runConcurrently(51, (index) =>
      requestCodeFrom(`203.0.113.${index}`, email),
    );
    expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([50, 1]);
  });

  const submitWrongCode = (serverUrl: string, address: string) =>
    postJson(
      `${serverUrl}/auth/otp/verify`,
      { email: createEmail(), code: '000000' },
      { 'x-forwarded-for': address },
    );

  test('X-Forwarded-For counts only from a trusted proxy', async () => {
    await runConcurrently(400, (index) => submitWrongCode(backend.url, `2001:db8:${index}::1`));
    expect((await submitWrongCode(backend.url, '192.0.2.255')).status).toBe(429);
    expect((await submitWrongCode(secondServer.url, '192.0.2.255')).status).toBe(400);
  });
});

describe('refresh tokens', () => {
  test('concurrent refreshes all get the same new token', async () => {
    const { refreshToken } = (await backend.createDevice()).session;
    const responses = await runConcurrently(6, () => refreshWith(refreshToken));
    const tokens = [...new Set(responses.map(({ body }) => body.refreshToken))];
    expect(tokens).toEqual([expect.any(String)]);
    expect(tokens).not.toContain(refreshToken);
  });

  test('a session survives replies lost days apart', async () => {
    const device = await backend.createDevice();
    for (let lossCount = 0; lossCount < 3; lossCount++) {
      await refreshWith(device.session.refreshToken);
      backend.clock.advanceTime(MS_PER_DAY);
    }
    await device.refreshSession();
    expect((await device.refreshSession()).status).toBe(200);
  });

  test('a delayed duplicate is refused without ending the session', async () => {
    const device = await backend.createDevice();
    const firstToken = device.session.refreshToken;
    await device.refreshSession();
    await device.refreshSession();
    expect((await refreshWith(firstToken)).status).toBe(401);
    expect((await device.refreshSession()).status).toBe(200);
  });

  test('a retry that arrives after a later retry does not end the session', async () => {
    const device = await backend.createDevice();
    const firstToken = device.session.refreshToken;
    await refreshWith(firstToken);
    backend.clock.advanceTime(ROTATION_GRACE_MS * 0.75);
    await device.refreshSession();
    backend.clock.advanceTime(ROTATION_GRACE_MS * 0.25);
    await refreshWith(firstToken);
    expect((await device.refreshSession()).status).toBe(200);
  });

  test('a token used on two devices ends the session on both', async () => {
    const device = await backend.createDevice();
    const copiedToken = device.session.refreshToken;
    await device.refreshSession();
    backend.clock.advanceTime(ROTATION_GRACE_MS);
    const copiedSession = (await refreshWith(copiedToken)).body;
    backend.clock.advanceTime(ROTATION_GRACE_MS);

    expect((await device.refreshSession()).status).toBe(401);
    expect((await refreshWith(copiedSession.refreshToken)).status).toBe(401);
  });

  test('a forged token is refused and cannot end the session', async () => {
    const device = await backend.createDevice();
    backend.clock.advanceTime(ROTATION_GRACE_MS);
    expect((await refreshWith(device.session.refreshToken.replace('.1.', '.2.'))).status).toBe(401);
    expect((await device.refreshSession()).status).toBe(200);
  });
});

describe('ending sessions', () => {
  async function createTwoDevices() {
    const email = createEmail();
    return [await backend.createDevice(email), await backend.createDevice(email)];
  }

  test('sign-out ends only that device’s session', async () => {
    const [phone, tablet] = await createTwoDevices();
    await backend.post('/auth/sign-out', { refreshToken: phone.session.refreshToken });
    expect((await phone.refreshSession()).status).toBe(401);
    expect((await tablet.refreshSession()).status).toBe(200);
  });

  test('deleting the account removes the address and ends every session', async () => {
    const [phone, tablet] = await createTwoDevices();
    await phone.deleteAccount();
    expect((await tablet.refreshSession()).status).toBe(401);
    expect(
      await backend.queryRows('select from users where email = $1', [phone.session.user.email]),
    ).toEqual([]);
  });

  test('the access token of an ended session cannot delete the account', async () => {
    const device = await backend.createDevice(createEmail());
    await backend.post('/auth/sign-out', { refreshToken: device.session.refreshToken });
    expect((await device.deleteAccount()).status).toBe(401);
  });
});

test.each([
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy policy'],
])('%s is a public page', async (path, title) => {
  expect(await (await fetch(backend.url + path)).text()).toContain(`<title>${title}`);
});

describe('the server refuses to start', () => {
  const startWith = (changes: object) =>
    startServer({ environment: { ...backend.environment, ...changes } });

  test.each([
    'TOKEN_SECRET',
    'HASH_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'APPLE_APP_ID',
    'APPLE_ROOT_CERTIFICATES',
    'APPLE_API_KEY',
    'APPLE_API_KEY_ID',
    'APPLE_API_ISSUER_ID',
    'GOOGLE_SERVICE_ACCOUNT',
    'GOOGLE_PUSH_AUDIENCE',
    'GOOGLE_PUSH_EMAIL',
  ])('without %s', async (name) => {
    await expect(startWith({ [name]: undefined })).rejects.toThrow(name);
  });

  test.each([
    ['APPLE_ENVIRONMENTS', 'Xcode'],
    ['APPLE_ENVIRONMENTS', 'Production,LocalTesting'],
    ['APPLE_ROOT_CERTIFICATES', ''],
    ['APPLE_API_KEY', 'key.p8'],
    ['GOOGLE_SERVICE_ACCOUNT', 'key.json'],
    ['TOKEN_SECRET', 'short'],
  ])('with %s=%s', async (name, value) => {
    await expect(startWith({ [name]: value })).rejects.toThrow(name);
  });
});

describe('a mail outage', () => {
  async function requestCodesDuringOutage(email, requestCount) {
    backend.accounts.mail.setFault('fail');
    for (let index = 0; index < requestCount; index++) {
      await backend.post('/auth/otp/request', { email });
    }
    backend.accounts.mail.setFault(undefined);
  }

  test('uses up none of the hour’s five codes', async () => {
    const email = createEmail();
    await requestCodesDuringOutage(email, 5);
    expect((await backend.post('/auth/otp/request', { email })).status).toBe(204);
  });

  test('leaves the last delivered code valid', async () => {
    const email = createEmail();
    const code = await backend.requestCode(email);
    await requestCodesDuringOutage(email, 1);
    expect((await backend.post('/auth/otp/verify', { email, code })).status).toBe(200);
  });
});
