import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { createRadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';
import { Dimensions } from 'react-native';

import { renderWithProviders } from '../../../../test/render-app';
import { createPatch, createScanDetails } from '../../viewer/test/manual-frame-source';
import { Viewer } from '../../viewer/viewer';
import { ViewerProvider } from '../../viewer/viewer-provider';

export const SITE = findSite('KTLX');
const Stack = createNativeStackNavigator();
const NOT_AVAILABLE = { status: 'notAvailable', markers: [] };

export function createOfficialMarkers(layers = {}) {
  return {
    mesocyclones: NOT_AVAILABLE,
    tvs: NOT_AVAILABLE,
    stormTracks: NOT_AVAILABLE,
    meanCellMotion: null,
    ...layers,
  };
}

/** By the last segment of the path. Each takes the index of the scan, and may throw. */
const DEFAULT_RESPONDERS = {
  rotation: () => ({ frames: [] }),
  'official-markers': () => createOfficialMarkers(),
  'storm-motion': () => ({
    motion: { headingDeg: 60, speedMps: 30 * MPS_PER_KNOT, source: 'official' },
  }),
  'melting-layer': () => ({ source: 'brightBand' }),
};

/** Mounts a viewer on a phone, centred 30 km out on radial 240°. Every gate has the value 42. */
export async function renderViewer({
  details = createScanDetails(1),
  view = {},
  responders = {},
  isLive = true,
  hasFailingPatches = false,
  serviceOptions = {},
  viewer = <Viewer title={null} />,
} = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const timeMs = details.at(-1).startTimeMs;
  const source = {
    key: 'test',
    isLive,
    fetchScanList: async () => ({
      serverTimeMs: timeMs,
      scans: details.map((detail) => ({ ...detail, detail })),
    }),
    fetchPatch: async (address) => {
      if (hasFailingPatches) throw new Error('Patch request failed');
      return createPatch(details, { ...address, region: 'overview' });
    },
    async fetchAnalysis(path: string) {
      const respond = { ...DEFAULT_RESPONDERS, ...responders }[path.split('/').at(-1)];
      return respond(details.findIndex(({ scanId }) => path.includes(scanId)));
    },
  };
  const initialView = { ...createRadarView(SITE, getDestination(SITE, 240.2, 30_000)), ...view };
  const ViewerScreen = () => (
    <ViewerProvider source={source} initialView={initialView}>
      {viewer}
    </ViewerProvider>
  );
  const services = await renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Viewer" component={ViewerScreen} />
    </Stack.Navigator>,
    { timeMs, ...serviceOptions },
  );
  if (!hasFailingPatches) await screen.findByTestId('sweep-time');
  return services;
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
