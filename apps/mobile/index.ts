import { registerApp } from './src/register-app';
import { createServices } from './src/services/create-services';
import { getServerUrl } from './src/services/server-url';

registerApp(createServices({ serverUrl: getServerUrl(), storageName: 'tornado-radar' }));
