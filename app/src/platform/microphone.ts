import { PermissionStatus } from 'expo';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';

/** Does not ask. On iOS it also covers the separate permission for speech recognition. */
export async function isMicrophoneDenied(): Promise<boolean> {
  return (await speech.getPermissionsAsync()).status === PermissionStatus.DENIED;
}

export async function askForMicrophone(): Promise<boolean> {
  return (await speech.requestPermissionsAsync()).granted;
}
