import { NativeModules } from 'react-native';

test('the native side, whose crashes pass no scrubber, keeps no breadcrumbs and knows the version', async () => {
  const native = { initNativeSdk: jest.fn(async () => true), setTag: jest.fn() };
  const rest = { setContext() {}, disableNativeFramesTracking() {} };
  Object.defineProperty(NativeModules, 'RNSentry', { value: { ...native, ...rest } });

  // Sentry looks for its native side as it loads.
  jest.requireActual('./sentry').start(`${backend.server.origin.replace('//', '//key@')}/1`, '1.2.3');
  // It goes on starting once the native side has answered.
  await new Promise((resolve) =>
    jest.requireActual('@sentry/react-native').getClient().on('afterInit', resolve),
  );

  expect(native.initNativeSdk).toHaveBeenCalledWith(expect.objectContaining({ maxBreadcrumbs: 0 }));
  expect(native.setTag).toHaveBeenCalledWith('appVersion', '1.2.3');
});
