import { registerApp } from '@tornado/mobile/src/register-app';
import { createServices } from '@tornado/mobile/src/services/create-services';

import { getServerUrl, getStoreUrl } from './server-url';
import { createStandInStore } from './stand-in-store';

const serverUrl = getServerUrl();
const weatherSource = String(process.env.EXPO_PUBLIC_WEATHER_SOURCE ?? 'stand-in');
// Separate storage keeps simulated scans out of a session on live or replayed weather.
const storageName = `dev-${weatherSource}`;
const store = createStandInStore(getStoreUrl());

if (weatherSource === 'live') {
  registerApp({ ...createServices({ serverUrl, storageName }), store });
} else {
  registerApp({
    ...createServices({ serverUrl, storageName }),
    store,
    dataLabel: 'Stand-in data',
  });
}
