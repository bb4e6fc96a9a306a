import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { act } from 'react';

import { renderWithProviders } from '../../../test/render-app';
import { PlacesSection } from './places-section';

const CONFIRMATION = 'Notifications are on for these places.';

async function saveCurrentPlace({ answer = 'granted', isOnline = true, blockedEvents = [] } = {}) {
  const server = { subscription: undefined };
  let permission = 'undetermined';
  const services = await renderWithProviders(<PlacesSection />, {
    isOnline,
    position: { lat: 35.33951, lon: -97.48672 },
    notifications: {
      getPermission: async () => permission,
      requestPermission: async () => (permission = answer),
      getBlockedEvents: async () => blockedEvents,
      getPushToken: async () => 'ExponentPushToken[test]',
    },
    handleRequest: (_path, { body }) => {
      server.subscription = body;
      return null;
    },
  });
  await fireEvent.press(screen.getByText('Add a place'));
  await fireEvent.press(await screen.findByText('Where I am now'));
  return { server, services };
}

it('subscribes with the rounded position, named after the nearest town', async () => {
  const { server } = await saveCurrentPlace();
  await screen.findByText(CONFIRMATION);
  expect(server.subscription.places).toEqual([
    { name: 'Near Moore, OK', lat: 35.34, lon: -97.487 },
  ]);
});

it('deletes the subscription with the last place', async () => {
  const { server } = await saveCurrentPlace();
  await screen.findByText(CONFIRMATION);
  await fireEvent.press(screen.getByLabelText('Remove Near Moore, OK'));
  await waitFor(() => expect(server.subscription).toBeUndefined());
});

it('keeps a place off the server when notifications are refused', async () => {
  const { server } = await saveCurrentPlace({ answer: 'denied' });
  await screen.findByText('Notifications are off for this app.');
  expect(server.subscription).toBeUndefined();
});

it('names a blocked event in place of the confirmation', async () => {
  await saveCurrentPlace({ blockedEvents: ['tornadoWarning'] });
  await screen.findByText('Turned off in your phone’s settings: Tornado Warning.');
  expect(screen.queryByText(CONFIRMATION)).toBeNull();
});

it('ignores a blocked event that is also off in the app', async () => {
  await saveCurrentPlace({ blockedEvents: ['tornadoWatch'] });
  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});

it('reports a place saved offline as unconfirmed until the device reconnects', async () => {
  const { services } = await saveCurrentPlace({ isOnline: false });
  await screen.findByText(/you may not be notified/);
  await act(async () => services.network.setStatus(true));
  expect(await screen.findByText(CONFIRMATION)).toBeOnTheScreen();
});
