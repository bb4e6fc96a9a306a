/** Lets the app open its server's share links. Both systems verify only HTTPS hosts. */
module.exports = function withShareLinks(config) {
  const serverUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  if (serverUrl?.protocol !== 'https:') return config;

  const { hostname } = serverUrl;
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    // A dot matches any one character, so this is a UUID and not the media under it.
    data: [{ scheme: 'https', host: hostname, pathPattern: `/shares/${'.'.repeat(36)}` }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
