import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { router } from 'expo-router';
import { ActionSheetIOS, Platform } from 'react-native';
import { openApp, tap } from './support/phone';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const { server, node, sampleVideo, publishFilm, insertChannel, insertTitle, signInWithPass } = backend;

test("an editor uploads a video from the phone's library, through a request that times out", async () => {
  const file = new File(Paths.cache, 'picked.mp4');
  await file.write(
    new Uint8Array(await node.readFile(await sampleVideo({ seconds: 5, rate: 2, sound: false }))),
  );
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, choose) => choose(options.indexOf('Photo Library')));
  // Android's file picker shows the library too.
  const [picker, asset] = Platform.select({
    ios: [launchImageLibraryAsync, { fileName: '봄 세일.mp4' }],
    android: [getDocumentAsync, { name: '봄 세일.mp4', lastModified: 1 }],
  });
  picker
    .mockRejectedValueOnce(new Error('No space left'))
    .mockResolvedValue({ assets: [{ uri: file.uri, ...asset }] });
  const { fetch } = node;
  const timeouts = [{ name: 'TimeoutError', message: 'The request timed out.' }];
  jest
    .spyOn(node, 'fetch')
    .mockImplementation((url, init) =>
      init.method === 'PATCH' && timeouts.length > 0 ? Promise.reject(timeouts.pop()) : fetch(url, init),
    );
  await openApp(await server.signIn({ role: 'editor' }), '/editor/ads');

  await tap('Choose videos of up to 30 s');
  await screen.findByText(/could not be opened/);
  await tap('Choose videos of up to 30 s');

  await screen.findByText(/0 plays/);
  expect(screen.getByText('봄 세일')).toBeVisible();
  expect(timeouts).toEqual([]);
});

test('the screens that no journey passes open without a warning', async () => {
  const warnings = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const series = await publishFilm(server, { kind: 'series', rate: 2, sound: false });
  const film = await insertTitle(server, { name: 'Red Ridge', isNewRelease: true, price: 10_000 });
  const channel = await insertChannel(server);
  await openApp(await signInWithPass(server, { role: 'editor' }));
  await screen.findAllByText('Sports One');

  for (const [path, text] of Object.entries({
    '/live': /Sports One/,
    '/browse/series': /Harbor Lights/,
    [`/buy/${film.id}`]: /₩10,000/,
    [`/channel/${channel.id}`]: /No messages yet/,
    '/profile': /Request data deletion/,
    '/devices': /This device/,
    '/membership': /Save/,
    '/editor': /Red Ridge/,
    [`/editor/titles/${series.id}`]: /Part 1/,
    [`/editor/titles/${series.id}/episodes/${series.episodes[0].id}`]: /^Subtitles/,
    '/editor/channels': /Sports One/,
    [`/editor/channels/${channel.id}`]: /guide/i,
    '/editor/moderation': /reports/i,
    '/editor/deletions': /requests/i,
  })) {
    await act(() => router.push(path));
    await screen.findAllByText(text);
  }
  for (const warning of warnings) expect(warning).not.toHaveBeenCalled();
});
