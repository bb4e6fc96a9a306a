import { registerApp } from '@tornado/mobile/src/register-app';
import { createServices } from '@tornado/mobile/src/services/create-services';

import { getServerUrl } from './server-url';

const serverUrl = getServerUrl();

// Separate storage keeps simulated scans out of a session on live weather.
if (process.env.EXPO_PUBLIC_WEATHER_SOURCE === 'live') {
  registerApp(createServices({ serverUrl, storageName: 'dev-live' }));
} else {
  registerApp({
    ...createServices({ serverUrl, storageName: 'dev-stand-in' }),
    dataLabel: 'Stand-in data',
  });
}
