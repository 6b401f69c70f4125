import { EventEmitter, useEventListener } from 'expo';

export const ExpoSpeechRecognitionModule = Object.assign(new EventEmitter(), {
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  isRecognitionAvailable: jest.fn(() => true),
  start: jest.fn(),
  abort: jest.fn(),
});

export const useSpeechRecognitionEvent = (name, listener) =>
  useEventListener(ExpoSpeechRecognitionModule, name, listener);
