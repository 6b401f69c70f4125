const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { trimLibraries } = require('./bundler/trim-libraries');

// Expo's development server needs this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};

const ORIGIN = /^https?:\/\/[^\s/?#@]+\/?$/;

/** A browser asks the server that it was loaded from, but a phone has to be told. */
function requireServerUrl({ dev }) {
  const address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  if (!ORIGIN.test(address)) {
    throw new Error(
      "A phone build needs EXPO_PUBLIC_SERVER_URL: the server's address with no path, such as https://tv.example.com.",
    );
  }
  if (!dev && !address.startsWith('https:'))
    throw new Error('EXPO_PUBLIC_SERVER_URL must start with https:// in a release for a phone.');
}

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// On Node 20 Expo finds no workspaces, and an edit to the domain would never reach the running app.
config.watchFolders = [...new Set([...config.watchFolders, join(__dirname, '../domain')])];

// Metro calls this at the start of each bundle, which is when the platform is known.
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  if (['android', 'ios'].includes(bundle.platform)) requireServerUrl(bundle);
  return getTransformOptions(entries, bundle, ...rest);
};

const trimmed = trimLibraries();

/** For Home's script budget. lucide-react draws the same icons without react-native-svg. */
const forBrowser = (name) => trimmed.get(name) ?? name.replace(/^lucide-react-native\b/, 'lucide-react');

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, platform === 'web' ? forBrowser(name) : name, platform);

module.exports = config;
