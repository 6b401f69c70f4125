import { act, screen } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { audioSession } from './stand-ins/speech';
import { fill, openApp, tap } from './support/phone';

const { server, insertTitle } = backend;

beforeAll(() => insertTitle(server, { name: 'Noon Train' }));
beforeEach(() => jest.clearAllMocks());

test('speech fills the field, in the language of the app', async () => {
  await openApp(await server.signIn(), '/search');
  await screen.findByRole('button', { name: 'Search by voice' });
  expect(speech.requestPermissionsAsync).not.toHaveBeenCalled();

  await tap('Search by voice');
  await screen.findByText('Listening…');
  expect(speech.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-US' }));
  await act(() => {
    speech.emit('result', { isFinal: true, results: [{ transcript: 'noon' }] });
    speech.emit('end', null);
  });
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('noon');
  await screen.findByText('Noon Train');
  if (Platform.OS === 'ios')
    expect(audioSession).toEqual({ category: 'playback', mode: 'moviePlayback', active: false });
});

test.each([
  ['nomatch', null],
  ['error', { error: 'audio-capture' }],
])('after the event %s, the viewer is asked to try again', async (event, details) => {
  await openApp(await server.signIn(), '/search');
  await tap('Search by voice');
  await screen.findByText('Listening…');
  await act(() => {
    speech.emit(event, details);
    speech.emit('end', null);
  });
  expect(screen.getByText(/try again/i)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Search by voice' })).toBeVisible();
});

test('a permission that was given for one time can be given again', async () => {
  speech.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain: true });
  await openApp(await server.signIn(), '/search');
  await tap('Search by voice');
  await screen.findByText('Listening…');
});

test('a device with no recogniser says so', async () => {
  speech.isRecognitionAvailable.mockReturnValueOnce(false);
  await openApp(await server.signIn(), '/search');
  await screen.findByText(/not available on this device/);
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
});

// Last, because a refusal is remembered for as long as the app runs.
test('denying the microphone hides its button, and text search still works', async () => {
  speech.requestPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false });
  await openApp(await server.signIn(), '/search');
  await tap('Search by voice');

  await screen.findByText(/allow the microphone/);
  expect(screen.queryByRole('button', { name: 'Search by voice' })).toBeNull();
  expect(speech.start).not.toHaveBeenCalled();
  await fill('Search', 'train');
  await screen.findByText('Noon Train');
});
