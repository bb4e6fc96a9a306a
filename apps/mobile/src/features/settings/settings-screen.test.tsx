import { screen, userEvent } from '@testing-library/react-native';

import { renderApp, renderWithProviders } from '../../../test/render-app';
import { COLORS } from '../../ui/tokens';
import { SettingsScreen } from './settings-screen';

async function openSettings() {
  // Without a position, the app opens on the site picker.
  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));
  await userEvent.press(await screen.findByText('Settings'));
  await screen.findByText('Display');
}

test('the chosen theme colours the screen', async () => {
  await renderWithProviders(<SettingsScreen />);
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(screen.getByText('Display')).toHaveStyle({ color: COLORS.dark.text });
});

test('the chosen time zone applies to times', async () => {
  await renderWithProviders(<SettingsScreen />, { timeMs: Date.parse('2013-05-20T20:16Z') });
  expect(screen.getByText('3:16 PM CDT')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('radio', { name: 'UTC' }));
  expect(screen.getByText('20:16 UTC')).toBeOnTheScreen();
});

test('a preference that cannot be saved still applies, with an error message', async () => {
  const { storage } = await renderWithProviders(<SettingsScreen />);
  await storage
    .getDatabase({ feature: 'test', migrations: [] })
    .runStatement('PRAGMA query_only = ON');

  await userEvent.press(screen.getByRole('radio', { name: 'Metric' }));

  expect(await screen.findByText(/Couldn’t save this/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('a preference survives a relaunch', async () => {
  const { storage } = await renderWithProviders(<SettingsScreen />);
  await userEvent.press(screen.getByRole('radio', { name: 'Metric' }));
  await screen.unmount();

  await renderWithProviders(<SettingsScreen />, { storage });

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('data credits open from the Settings tab', async () => {
  await renderApp();
  await openSettings();
  await userEvent.press(screen.getByRole('button', { name: 'Data credits' }));
  expect(await screen.findByText(/NEXRAD and TDWR data/)).toBeOnTheScreen();
});
