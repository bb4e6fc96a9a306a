import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';

import { renderWithProviders } from '../../../test/render-app';
import { Text } from '../../ui/text';
import { ActionStack } from '../viewer/layout/action-stack';
import { createPatch, createScanDetails } from '../viewer/test/manual-frame-source';
import { ViewerProvider } from '../viewer/viewer-provider';
import { useSoundingAction } from './use-sounding-action';

const Stack = createNativeStackNavigator();
const MOORE = { lat: 35.34, lon: -97.49 };
const [SCAN] = createScanDetails(1, { tiltsDeg: [0.5] });
const SOURCE = {
  key: 'test',
  isLive: false,
  fetchScanList: async () => ({ serverTimeMs: 0, scans: [{ ...SCAN, detail: SCAN }] }),
  fetchPatch: async (address) => createPatch([SCAN], { ...address, region: 'overview' }),
};

const Actions = () => <ActionStack actions={[useSoundingAction()]} />;
const ReplayScreen = () => (
  <ViewerProvider source={SOURCE} initialView={createRadarView(findSite('KTLX'), MOORE)}>
    <Actions />
  </ViewerProvider>
);
const ParamsScreen = ({ route }) => <Text>{JSON.stringify(route.params)}</Text>;

test('a replay opens the sounding of its map’s centre at its frame’s time', async () => {
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Player" component={ReplayScreen} />
      <Stack.Screen name="Sounding" component={ParamsScreen} />
    </Stack.Navigator>,
    { tier: 'pro' },
  );
  await fireEvent.press(await screen.findByRole('button', { name: 'Sounding', disabled: false }));
  const expectedParams = { ...MOORE, timeMs: SCAN.startTimeMs };
  expect(await screen.findByText(JSON.stringify(expectedParams))).toBeOnTheScreen();
});
