const { ios: permissionTexts } = require('./locales/en.json');

const titleLinks = (host) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host, pathPrefix: '/title/' }],
});

/** Adds to app.json what depends on the server: its shared links, or plain HTTP for one in development. */
module.exports = ({ config }) => {
  const server = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
  const host = server?.protocol === 'https:' ? server.hostname : undefined;
  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: host && [`applinks:${host}`],
      infoPlist: {
        ...permissionTexts,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: server?.protocol === 'http:' },
      },
    },
    android: { ...config.android, intentFilters: host && [titleLinks(host)] },
  };
};
