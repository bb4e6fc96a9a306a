import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render-app';
import { ApiError } from '../../services/api-client';
import { Chip } from '../../ui/chip';
import { LockBadge } from './lock-badge';
import { LockedState } from './locked-state';
import { PaywallScreen } from './paywall-screen';
import { useFeatureGate } from './use-feature-gate';
import { usePaywallOnRefusal } from './use-open-paywall';

const Stack = createNativeStackNavigator();
const open3d = jest.fn();

function HomeScreen() {
  const gate = useFeatureGate('radar3d');
  return (
    <>
      <Chip
        label="3D"
        trailing={<LockBadge feature="radar3d" />}
        onPress={() => gate.runIfUnlocked(open3d)}
      />
      <LockedState feature="roadFlood" />
    </>
  );
}

function TestApp() {
  usePaywallOnRefusal();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>
  );
}

function createStore(overrides = {}) {
  return {
    listOffers: async () => [{ tier: 'pro', price: '4,99 €', period: 'month' }],
    listPurchases: async () => [],
    restorePurchases: async () => [],
    ...overrides,
  };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openPaywall(options = {}) {
  const services = await renderWithProviders(<TestApp />, options);
  await pressButton(/3D/);
  return services;
}

beforeEach(() => open3d.mockClear());

test('a lock names its tier', async () => {
  await renderWithProviders(<TestApp />, { tier: 'plus' });
  expect(screen.getByLabelText('Needs Pro')).toBeOnTheScreen();
});

test.each([
  [/3D/, /^Pro/],
  ['See plans', /^Ultra/],
])('the lock on %s opens the Paywall on %s', async (buttonName, tierName) => {
  await renderWithProviders(<TestApp />);
  await pressButton(buttonName);
  expect(await screen.findByRole('radio', { name: tierName })).toBeChecked();
  expect(open3d).not.toHaveBeenCalled();
});

test('an unlocked feature runs', async () => {
  await renderWithProviders(<TestApp />, { tier: 'ultra' });
  await pressButton(/3D/);
  expect(open3d).toHaveBeenCalled();
});

test("a server refusal opens the Paywall on the feature's tier", async () => {
  const details = { feature: 'lightning', requiredTier: 'plus' };
  const handleRequest = () =>
    Promise.reject(new ApiError(403, { code: 'tier-required', message: '', details }));
  const { api } = await renderWithProviders(<TestApp />, { handleRequest });
  await act(() => api.requestBytes('/lightning').catch(() => undefined));
  expect(await screen.findByRole('radio', { name: /^Plus/ })).toBeChecked();
});

test('without a store, the Paywall points to the phone app and offers sign-in', async () => {
  await openPaywall();
  expect(await screen.findByText(/Tiers are bought in the phone app/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('prices that fail to load can be loaded again', async () => {
  const listOffers = jest.fn(createStore().listOffers).mockRejectedValue(new Error('Offline'));
  await openPaywall({ store: createStore({ listOffers }) });
  await screen.findByText(/prices didn’t load/);
  listOffers.mockImplementation(createStore().listOffers);
  await pressButton('Try again');
  expect(await screen.findByText('4,99 €')).toBeOnTheScreen();
});

test('a pending purchase is confirmed once the tier arrives', async () => {
  const { session } = await openPaywall({
    store: createStore({ requestPurchase: async () => 'pending' }),
  });
  await pressButton('Continue with Pro');
  await screen.findByText(/Waiting for approval/);
  await act(() => session.setTier('pro'));
  expect(await screen.findByText(/You have Pro/)).toBeOnTheScreen();
});

test('a restore with no purchase says so', async () => {
  await openPaywall({ store: createStore() });
  await pressButton('Restore purchases');
  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});
