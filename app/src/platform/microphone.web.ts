/** expo-speech-recognition says "granted" in every browser, so the browser itself is asked. */
export const isMicrophoneDenied = (): Promise<boolean> =>
  navigator.permissions.query({ name: 'microphone' }).then(
    ({ state }) => state === 'denied',
    () => false,
  );

/** A browser asks when listening starts, and reports a refusal as an error. */
export const askForMicrophone = (): Promise<boolean> => Promise.resolve(true);
