import { registerApp } from '@tornado/mobile/src/register-app';
import { createServices } from '@tornado/mobile/src/services/create-services';

import { getServerUrl } from './server-url';

const serverUrl = getServerUrl();
const weatherSource = String(process.env.EXPO_PUBLIC_WEATHER_SOURCE ?? 'stand-in');
// Separate storage keeps simulated scans out of a session on live or replayed weather.
const storageName = `dev-${weatherSource}`;

if (weatherSource === 'live') {
  registerApp(createServices({ serverUrl, storageName }));
} else {
  registerApp({
    ...createServices({ serverUrl, storageName }),
    dataLabel: 'Stand-in data',
  });
}
