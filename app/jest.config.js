const UNTRANSPILED =
  'react-native|@react-native|expo|@expo|standard-navigation|@sentry|@shopify/flash-list|lucide-react-native';

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/../test/phone'],
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: [platform === 'ios' ? '.android.test' : '.ios.test'],
    testEnvironment: '<rootDir>/../test/phone/support/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/../test/phone/support/native-modules.ts'],
    transform: { ...transform, '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro follows a package's `browser` field, and Jest does not.
      '^tus-js-client$': 'tus-js-client/lib.es5/browser',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
  maxWorkers: 2,
  workerGracefulExitTimeout: 5000,
};
