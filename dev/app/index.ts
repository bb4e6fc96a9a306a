import { registerApp } from '@tornado/mobile/src/register-app';
import { createServices } from '@tornado/mobile/src/services/create-services';

import { getPushUrl, getServerUrl, getStoreUrl } from './server-url';
import { createStandInNotifications } from './stand-in-notifications';
import { createStandInStore } from './stand-in-store';

const serverUrl = getServerUrl();
const weatherSource = String(process.env.EXPO_PUBLIC_WEATHER_SOURCE ?? 'stand-in');
// Separate storage keeps simulated scans out of a session on live or replayed weather.
const storageName = `dev-${weatherSource}`;
const services = createServices({ serverUrl, storageName });

registerApp({
  ...services,
  store: createStandInStore(getStoreUrl()),
  notifications: createStandInNotifications(getPushUrl(), services.install),
  dataLabel: weatherSource === 'live' ? undefined : 'Stand-in data',
});
