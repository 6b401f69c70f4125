const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const controlTimers = require('./app-timers.cjs');
const hermesLacks = require('./hermes-lacks.json');

/** Gives each test file the real server as `backend`. It runs outside Jest's sandbox, as plain Node. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    (await import('tsx/esm/api')).register();
    const { startBackend } = await import('./backend.ts');
    const { global } = this;
    global.backend = this.backend = await startBackend();
    global.appTimers = this.appTimers = controlTimers(global);
    global.process.env.EXPO_PUBLIC_SERVER_URL = this.backend.server.origin;

    for (const name of hermesLacks.globals) delete global[name];
    for (const name of hermesLacks.intl) delete global.Intl[name];
    for (const name of hermesLacks.arrayMethods) delete global.Array.prototype[name];
  }

  async teardown() {
    this.appTimers?.clear();
    await super.teardown();
    await this.backend?.server.close();
  }
};
