import '@shopify/flash-list/jestSetup';
import '../stand-ins/network';

jest.mock('expo-secure-store', () => jest.requireActual('../stand-ins/keychain'));
jest.mock('expo-speech-recognition', () => jest.requireActual('../stand-ins/speech'));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('expo-video', () => {
  const { NativeVideoPlayer } = jest.requireActual('../stand-ins/video');
  return { ...jest.requireActual('expo-video'), createVideoPlayer: () => new NativeVideoPlayer() };
});
