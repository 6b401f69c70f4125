import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { reportError } from './monitoring';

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

/**
 * Recognition leaves iOS set up for recording, and expo-video keeps such a setting. Every later video would be quiet,
 * with a telephone's sound over Bluetooth, and the music that the search interrupted would stay off.
 */
function restoreSound(): void {
  if (speech.getAudioSessionCategoryAndOptionsIOS().category !== 'playAndRecord') return;
  try {
    speech.setCategoryIOS({ category: 'playback', categoryOptions: [], mode: 'moviePlayback' });
    speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    reportError(error, { part: 'voice' });
  }
}

if (Platform.OS === 'ios') speech.addListener('end', restoreSound);
