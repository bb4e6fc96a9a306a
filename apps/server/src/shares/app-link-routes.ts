import { getSharePath } from '@tornado/model/share-api';

import type { App } from '../http/app.ts';
import type { Settings } from '../settings.ts';

/** The files with which iOS and Android verify that the app may open this host's share links. */
export function registerAppLinkRoutes(app: App, settings: Settings): void {
  const { APPLE_TEAM_ID, APPLE_BUNDLE_ID, ANDROID_CERTIFICATE_SHA256, GOOGLE_PACKAGE_NAME } =
    settings;
  const options = { schema: { hide: true } };

  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`];
    const components = [{ '/': getSharePath('*/*'), exclude: true }, { '/': getSharePath('*') }];
    app.get('/.well-known/apple-app-site-association', options, () => ({
      applinks: { details: [{ appIDs, components }] },
    }));
  }
  if (ANDROID_CERTIFICATE_SHA256) {
    app.get('/.well-known/assetlinks.json', options, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: GOOGLE_PACKAGE_NAME,
          sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
        },
      },
    ]);
  }
}
