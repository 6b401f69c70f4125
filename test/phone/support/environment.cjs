const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives each test file the real server as `backend`. It runs outside Jest's sandbox, as plain Node. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    (await import('tsx/esm/api')).register();
    const { startBackend } = await import('./backend.ts');
    this.backend = await startBackend();
    this.global.backend = this.backend;
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = this.backend.server.origin;
  }

  async teardown() {
    await super.teardown();
    await this.backend?.server.close();
  }
};
