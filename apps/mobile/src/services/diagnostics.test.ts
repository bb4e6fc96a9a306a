import { expect, test, vi } from 'vitest';

import { createTestServices } from '../../test/test-services';

const BUILD = { appVersion: '1.0.0', platform: 'ios' } as const;

function createServices() {
  const handleRequest = vi.fn(() => null);
  return { ...createTestServices({ handleRequest }), handleRequest };
}

test('sends events once, under the install id and without a token', async () => {
  const { diagnostics, install, handleRequest } = createServices();
  await diagnostics.recordScreen('Radar');
  await diagnostics.sendEvents(BUILD);
  await diagnostics.sendEvents(BUILD);
  expect(handleRequest).toHaveBeenCalledExactlyOnceWith('/diagnostics', {
    method: 'POST',
    body: { ...BUILD, events: [{ kind: 'screen', detail: 'Radar' }] },
    headers: await install.getHeaders(),
    isAnonymous: true,
  });
});

test('redacts an error before it leaves the device', async () => {
  const { diagnostics, handleRequest } = createServices();
  await diagnostics.recordError(new Error('No data at 35.3395'));
  await diagnostics.sendEvents(BUILD);
  expect(handleRequest.mock.calls[0][1].body.events[0].detail).toMatch(
    /^Error: No data at \[number\]\n/,
  );
});

test('opting out sends nothing, including events recorded earlier', async () => {
  const { diagnostics, handleRequest } = createServices();
  await diagnostics.recordScreen('Radar');
  await diagnostics.setEnabled(false);
  await diagnostics.recordError(new Error('Failure'));
  await diagnostics.sendEvents(BUILD);
  expect(handleRequest).not.toHaveBeenCalled();
});

test('events recorded offline are sent after reconnection', async () => {
  const { diagnostics, network, handleRequest } = createServices();
  network.setStatus(false);
  await diagnostics.recordScreen('Radar');
  await diagnostics.sendEvents(BUILD);
  network.setStatus(true);
  await diagnostics.sendEvents(BUILD);
  expect(handleRequest).toHaveBeenCalledOnce();
});
