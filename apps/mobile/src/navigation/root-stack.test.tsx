// Gives rows a height. Without one, FlashList keeps rendering rows to fill the screen.
import '@shopify/flash-list/jestSetup';

import { NavigationContainerRefContext } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { useQueryClient } from '@tanstack/react-query';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { act, use, useEffect } from 'react';

import { renderWithProviders } from '../../test/render-app';
import { RootStack } from './root-stack';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const ARCHIVED_VIEW = {
  ...createRadarView(findSite('KTLX')),
  frameTimeMs: Date.parse('2013-05-20T20:16Z'),
};

const TAB_NAMES = ['Radar', 'Archive', 'Library', 'Environment', 'Settings'];
const PARAMS_BY_SCREEN = {
  Player: { view: ARCHIVED_VIEW },
  Dossier: { eventId: 'unknown' },
  DateAndSite: undefined,
  Moment: { momentId: UNKNOWN_ID },
  SharedMoment: { shareId: UNKNOWN_ID },
  Sounding: { lat: 35.34, lon: -97.49 },
  Colors: undefined,
  ColorEditor: { product: 'REF' },
  ColorImport: undefined,
  Forge: undefined,
  Credits: undefined,
  Paywall: { tier: 'pro' },
  SignIn: undefined,
  Legal: { document: 'terms' },
};

function ContextReader({ onRead }) {
  const navigation = use(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  useEffect(() => onRead({ navigation, queryClient }), [onRead, navigation, queryClient]);
  return null;
}

/** Mounts the navigators with an API that answers every request with 404. */
async function renderNavigators() {
  let contexts;
  await renderWithProviders(
    <>
      <RootStack />
      <ContextReader onRead={(value) => void (contexts = value)} />
    </>,
    { tier: 'ultra' },
  );
  await waitFor(() => expect(contexts.navigation.isReady()).toBe(true));
  return contexts;
}

test('this file lists every route', async () => {
  const { navigation } = await renderNavigators();

  const { routeNames, routes } = navigation.getRootState();
  expect(routeNames.toSorted()).toEqual(['Tabs', ...Object.keys(PARAMS_BY_SCREEN)].sort());
  expect(routes[0].state.routeNames).toEqual(TAB_NAMES);
});

test.each([
  ...TAB_NAMES.map((name) => ({ name, destination: ['Tabs', { screen: name }] })),
  ...Object.entries(PARAMS_BY_SCREEN).map(([name, params]) => ({
    name,
    destination: [name, params],
  })),
])('$name mounts without an error', async ({ name, destination }) => {
  const { navigation, queryClient } = await renderNavigators();

  await act(async () => navigation.navigate(...destination));
  await waitFor(() => expect(queryClient.isFetching({ queryKey: ['screen-module'] })).toBe(0));
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));

  expect(navigation.getCurrentRoute().name).toBe(name);
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
