const appJson = require('@tornado/mobile/app.json');

// Expo resolves the paths of assets and local plugins against this directory.
const { expo } = JSON.parse(JSON.stringify(appJson).replaceAll('"./', '"../../apps/mobile/'));

/** The app's own configuration under another identifier, so both builds fit on one phone. */
module.exports = {
  ...expo,
  name: `${expo.name} Dev`,
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
