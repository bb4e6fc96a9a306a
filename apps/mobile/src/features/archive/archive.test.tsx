// Gives rows a height. Without one, FlashList keeps rendering rows to fill the screen.
import '@shopify/flash-list/jestSetup';

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BUNDLED_CATALOGUE } from '@tornado/model/catalogue-bundle';
import { decodeEvents, encodeEvents } from '@tornado/model/catalogue-encoding';
import { CATALOGUE_PATH } from '@tornado/model/dossier';

import { renderWithProviders } from '../../../test/render-app';
import { Text } from '../../ui/text';
import { DossierScreen } from '../dossier/dossier-screen';
import { ArchiveScreen } from './archive-screen';
import { loadCatalogue } from './catalogue-store';

const MOORE_ID = 'tornado-20130520-1956-ok';
const EMPTY_DOSSIER = { summary: null, survey: null, warningTimeline: null };

const Stack = createNativeStackNavigator();
const PaywallScreen = ({ route }) => <Text>Paywall for {route.params.tier}</Text>;

function renderScreens(options, eventId?) {
  return renderWithProviders(
    <Stack.Navigator
      initialRouteName={eventId ? 'Dossier' : 'Archive'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Archive" component={ArchiveScreen} />
      <Stack.Screen name="Dossier" component={DossierScreen} initialParams={{ eventId }} />
      <Stack.Screen name="Paywall" component={PaywallScreen} />
    </Stack.Navigator>,
    options,
  );
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const typeQuery = async (query) =>
  fireEvent.changeText(await screen.findByLabelText('Search storms'), query);

describe('Archive', () => {
  it('finds a storm offline, and opens the Paywall for it on Free', async () => {
    await renderScreens({ isOnline: false });
    await typeQuery('katrina');
    await pressButton(/^Hurricane Katrina.*Plus needed$/);
    expect(await screen.findByText('Paywall for plus')).toBeOnTheScreen();
  });

  it('shows a newer catalogue from the server, and keeps it for the next launch', async () => {
    const newEvent = {
      ...decodeEvents(BUNDLED_CATALOGUE.tables)[0],
      name: 'Added later',
      states: ['KS'],
    };
    const update = { revision: 'abc', tables: encodeEvents([newEvent]) };
    const services = await renderScreens({
      handleRequest: (path) => (path === CATALOGUE_PATH ? { update } : undefined),
    });
    expect(await screen.findByText('Added later, KS')).toBeOnTheScreen();
    expect((await loadCatalogue(services)).revision).toBe('abc');
  });
});

describe('Dossier', () => {
  it('shows the day’s bundled observations offline', async () => {
    await renderScreens({ isOnline: false }, MOORE_ID);
    for (const text of ['85 °F', '68 °F', '2.82 in'])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('disables Share offline', async () => {
    await renderScreens({ isOnline: false }, MOORE_ID);
    expect(await screen.findByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('says which of a derecho’s gusts were measured', async () => {
    await renderScreens({ tier: 'plus' }, 'derecho-20120629-1720');
    expect(await screen.findAllByText(/ · Measured$/)).toHaveLength(1);
  });

  it('disables the radar button offline', async () => {
    await renderScreens({ isOnline: false }, MOORE_ID);
    expect(await screen.findByRole('button', { name: 'Take me to radar' })).toBeDisabled();
  });

  it('does not present a failed request as a gap in the record', async () => {
    const getDossier = jest.fn();
    await renderScreens(
      { handleRequest: (path) => (path.endsWith('/dossier') ? getDossier() : undefined) },
      MOORE_ID,
    );
    await screen.findByText('The survey and warnings didn’t load.');
    expect(screen.queryByText(/^We hold no/)).toBeNull();

    getDossier.mockReturnValue(EMPTY_DOSSIER);
    await pressButton('Try again');
    expect(await screen.findByText('We hold no written damage survey.')).toBeOnTheScreen();
  });

  it.each([
    ['tornado-19530511-2210-tx', /touched down at 4:10 PM standard time.*114 deaths/],
    ['outbreak-19740403-1300', /on Apr 3, 1974 to .* on Apr 4, 1974.*310 deaths/],
    ['derecho-20120629-1720', /strongest gust reported along it was 106 mph/],
    ['hurricane-al182012', /New Jersey as a post-tropical storm/],
  ])('describes %s from its recorded figures', async (eventId, expectedText) => {
    await renderScreens({ tier: 'plus' }, eventId);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('reconciles the 2011 Super Outbreak’s count with that of its usual dates', async () => {
    await renderScreens({ tier: 'plus' }, 'outbreak-20110426-2020');
    expect(await screen.findByText(/293 tornadoes.*April 25 to 28.*349/)).toBeOnTheScreen();
  });

  it('sends Plus to the Paywall for the radar of a storm that is not featured', async () => {
    await renderScreens({ tier: 'plus' }, 'hurricane-al122005');
    await pressButton('Take me to radar');
    expect(await screen.findByText('Paywall for pro')).toBeOnTheScreen();
  });

  it('locks when the subscription lapses', async () => {
    const services = await renderScreens({ tier: 'plus' }, 'hurricane-al122005');
    await screen.findByText('On record');
    await act(() => services.session.setTier('free'));
    expect(await screen.findByText('Included with Plus')).toBeOnTheScreen();
  });
});
