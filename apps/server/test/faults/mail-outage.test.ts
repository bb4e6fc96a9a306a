import { afterAll, beforeAll, expect, test } from 'vitest';

import { createEmail, startAccountBackend } from '../account-backend.ts';

let backend;
beforeAll(async () => {
  backend = await startAccountBackend();
});
afterAll(() => backend.stop());

async function requestCodesDuringOutage(email, requestCount) {
  backend.accounts.mail.setFault('fail');
  for (let index = 0; index < requestCount; index++) {
    await backend.post('/auth/otp/request', { email });
  }
  backend.accounts.mail.setFault(undefined);
}

test('a mail outage uses up none of the hour’s five codes', async () => {
  const email = createEmail();
  await requestCodesDuringOutage(email, 5);
  expect((await backend.post('/auth/otp/request', { email })).status).toBe(204);
});

test('a mail outage leaves the last delivered code valid', async () => {
  const email = createEmail();
  const code = await backend.requestCode(email);
  await requestCodesDuringOutage(email, 1);
  expect((await backend.post('/auth/otp/verify', { email, code })).status).toBe(200);
});
