import { expect, test, vi } from 'vitest';

import { createNotificationService } from './notifications';

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => {
  const AndroidImportance = { NONE: 2, HIGH: 6 };
  return {
    AndroidImportance,
    setNotificationHandler: vi.fn(),
    getNotificationChannelsAsync: async () => [
      { id: 'tornadoWarning', importance: AndroidImportance.NONE },
      { id: 'flashFloodWarning', importance: AndroidImportance.HIGH },
      { id: 'unrelatedChannel', importance: AndroidImportance.NONE },
    ],
  };
});

test('reports the events whose Android channel has importance NONE', async () => {
  expect(await createNotificationService().getBlockedEvents()).toEqual(['tornadoWarning']);
});
