import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render-app';
import { ApiError, NetworkError } from '../../services/api-client';
import { IS_DIAGNOSTICS_ENABLED } from '../../services/diagnostics';
import { PrivacySection } from '../diagnostics/privacy-section';
import { AccountSection } from './account-section';
import { CodeForm } from './code-form';

const EMAIL = 'spotter@example.com';

async function renderSignedIn() {
  const { session } = await renderWithProviders(<AccountSection />);
  await act(() => session.signIn(EMAIL, '000000'));
  return session;
}

async function pressAndConfirm(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test.each(['Sign out', 'Delete account'])('%s ends the session once confirmed', async (name) => {
  await renderSignedIn();
  await pressAndConfirm(name);
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

test('a deletion that fails offline says so and keeps the account', async () => {
  const session = await renderSignedIn();
  jest.spyOn(session, 'deleteAccount').mockRejectedValue(new NetworkError());
  await pressAndConfirm('Delete account');
  expect(await screen.findByText(/Can’t connect/)).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('a rate-limited request says when to try again', async () => {
  const { session } = await renderWithProviders(<CodeForm email={EMAIL} onBack={jest.fn()} />);
  const body = { code: 'rate-limited', message: '', details: { retryAfterSeconds: 1500 } };
  jest.spyOn(session, 'requestSignInCode').mockRejectedValue(new ApiError(429, body));
  await fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  expect(await screen.findByText(/Try again in 25 minutes/)).toBeOnTheScreen();
});

test('the diagnostics switch stores the opt-out', async () => {
  const { keyValueStore } = await renderWithProviders(<PrivacySection />);
  await fireEvent.press(screen.getByRole('switch', { checked: true }));
  await screen.findByRole('switch', { checked: false });
  expect(keyValueStore.getValue(IS_DIAGNOSTICS_ENABLED)).toBe(false);
});
