import { startBackend } from '@tornado/dev/backend';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer } from './server.ts';

let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());

test('is ready once it has started', async () => {
  const response = await fetch(`${backend.url}/ready`);
  expect(await response.json()).toEqual({ status: 'ok' });
});

test('answers an unknown route with the error contract', async () => {
  const response = await fetch(`${backend.url}/unknown`);
  expect(response.status).toBe(404);
  expect(await response.json()).toMatchObject({ code: 'not-found' });
});

test('describes its routes as OpenAPI', async () => {
  const document = await (await fetch(`${backend.url}/openapi.json`)).json();
  expect(document.paths).toHaveProperty('/ready');
});

test('refuses to start without DATABASE_URL', async () => {
  await expect(startServer({ environment: {} })).rejects.toThrow(/DATABASE_URL/);
});
