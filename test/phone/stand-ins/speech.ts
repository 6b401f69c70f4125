import { EventEmitter, useEventListener } from 'expo';

/** iOS's AVAudioSession, which recognition takes over and never gives back. */
export const audioSession = { category: 'soloAmbient', mode: 'default', active: false };

const speech = Object.assign(new EventEmitter(), {
  getPermissionsAsync: jest.fn(async () => ({ status: 'undetermined', granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted', granted: true })),
  isRecognitionAvailable: jest.fn(() => true),
  start: jest.fn(() =>
    Object.assign(audioSession, { category: 'playAndRecord', mode: 'measurement', active: true }),
  ),
  // Both platforms say this even when nothing was being heard.
  abort() {
    speech.emit('error', { error: 'aborted' });
    speech.emit('end', null);
  },
  getAudioSessionCategoryAndOptionsIOS: () => audioSession,
  setCategoryIOS: ({ category, mode }) => Object.assign(audioSession, { category, mode }),
  setAudioSessionActiveIOS: (active) => Object.assign(audioSession, { active }),
});

export const ExpoSpeechRecognitionModule = speech;

export const useSpeechRecognitionEvent = (name, listener) => useEventListener(speech, name, listener);
