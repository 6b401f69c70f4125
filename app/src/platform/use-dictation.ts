import { useFocusEffect } from 'expo-router';
import {
  ExpoSpeechRecognitionModule as speech,
  useSpeechRecognitionEvent,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { useCallback, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { askForMicrophone, isMicrophoneDenied } from './microphone';

type State = 'idle' | 'listening' | 'unheard' | 'denied' | 'unavailable';

export interface Dictation {
  /** Undefined until the permission is known. */
  state: State | undefined;
  toggle: () => void;
}

const AFTER_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, State>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  // A phone also says this of passing faults, such as headphones being connected.
  'audio-capture': Platform.OS === 'web' ? 'unavailable' : 'unheard',
};

async function restingState(): Promise<State> {
  if (await isMicrophoneDenied()) return 'denied';
  return speech.isRecognitionAvailable() ? 'idle' : 'unavailable';
}

/** Turns speech into text for as long as the screen is in front. Permission is asked on first use. */
export function useDictation(locale: string, onText: (text: string) => void): Dictation {
  const [state, setState] = useState<State>();
  useSpeechRecognitionEvent('result', ({ results }) => results[0] && onText(results[0].transcript));
  useSpeechRecognitionEvent(
    'error',
    ({ error }) => error !== 'aborted' && setState(AFTER_ERROR[error] ?? 'unheard'),
  );
  useSpeechRecognitionEvent('nomatch', () => setState('unheard'));
  useSpeechRecognitionEvent('end', () => setState((now) => (now === 'listening' ? 'idle' : now)));

  useFocusEffect(
    useCallback(() => {
      const check = (): void =>
        void restingState().then((next) => setState((now) => (now === 'listening' ? now : next)));
      check();
      // The viewer may be back from the system's settings.
      const returning = AppState.addEventListener('change', check);
      return () => {
        returning.remove();
        speech.abort();
      };
    }, []),
  );

  async function listen(): Promise<void> {
    if (!(await askForMicrophone())) return setState('denied');
    setState('listening');
    speech.start({ lang: locale, interimResults: true, iosTaskHint: 'search' });
  }

  return { state, toggle: () => (state === 'listening' ? speech.stop() : void listen()) };
}
