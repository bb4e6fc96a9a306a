import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_SERVER_PORT = '8080';
const DEFAULT_STORE_PORT = '8083';
const DEFAULT_PUSH_PORT = '8084';

/** The test web server names its backend in the page, so one build serves backends on any port. */
function getUrlFromPage(name: string): string | undefined {
  if (Platform.OS !== 'web') return undefined;
  return document.querySelector<HTMLMetaElement>(`meta[name="${name}"]`)?.content;
}

function getBundlerHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export function getServerUrl(): string {
  const port = String(process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_SERVER_PORT);
  return (
    getUrlFromPage('server-url') ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${getBundlerHostname()}:${port}`
  );
}

export function getStoreUrl(): string {
  const port = String(process.env.EXPO_PUBLIC_STORE_PORT ?? DEFAULT_STORE_PORT);
  return getUrlFromPage('store-url') ?? `http://${getBundlerHostname()}:${port}`;
}

export function getPushUrl(): string {
  const port = String(process.env.EXPO_PUBLIC_PUSH_PORT ?? DEFAULT_PUSH_PORT);
  return getUrlFromPage('push-url') ?? `http://${getBundlerHostname()}:${port}`;
}
