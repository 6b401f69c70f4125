import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

let refused = false;

/**
 * Does not ask. On iOS it also covers the separate permission for speech recognition.
 * Android's status is no guide: it also reads "denied" once "Only this time" has run out.
 */
export async function isMicrophoneDenied(): Promise<boolean> {
  const { granted, canAskAgain } = await speech.getPermissionsAsync();
  return !granted && (refused || !canAskAgain);
}

export async function askForMicrophone(): Promise<boolean> {
  refused = !(await speech.requestPermissionsAsync()).granted;
  return !refused;
}
