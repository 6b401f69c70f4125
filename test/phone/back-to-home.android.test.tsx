import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BackHandler } from 'react-native';
import { fill, openApp, openSheets, pressBack, tap } from './support/phone';
import { playingVideo } from './support/playing';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const { server, node, publishFilm, insertChannel, signInWithPass } = backend;

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});

let film;
beforeAll(async () => (film = await publishFilm(server, { seconds: 120, rate: 2, sound: false })));

async function expectHomeThenExit() {
  exitApp.mockClear();
  await pressBack();
  await screen.findByRole('button', { name: 'Details' });
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalled();
}

test('it leads from every tab and screen to Home, and from there out of the app', async () => {
  const channel = await insertChannel(server);
  await openApp(await signInWithPass(server, { role: 'editor' }));
  await screen.findByRole('button', { name: 'Details' });
  const plain =
    'live search my browse/movie profile devices payments membership pass editor editor/ads nowhere';
  const ofFilm = ['title', 'buy', 'trailer', 'editor/titles'].map((name) => `${name}/${film.id}`);

  for (const path of [
    ...plain.split(' '),
    ...ofFilm,
    `watch/${film.episodes[0].id}`,
    `channel/${channel.id}`,
  ]) {
    await act(() => router.navigate(`/${path}`));
    await expectHomeThenExit();
  }
});

test('it clears a search before it leaves the tab', async () => {
  await openApp(await server.signIn(), '/search');
  await fill('Search', 'harbor');
  await pressBack();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  await expectHomeThenExit();
});

test('it closes a sheet, after asking about what was typed there', async () => {
  await openApp(await server.signIn(), '/profile');
  await tap(/Change nickname/);
  await fill('Nickname', '새 이름');
  await pressBack();
  await screen.findByText('Discard your changes?');
  await pressBack();
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('새 이름');
  await pressBack();
  await tap('Discard');

  for (const opener of [/Change photo/, /^Language/, /^Request data deletion/]) {
    await tap(opener);
    expect(openSheets()).toHaveLength(1);
    await pressBack();
    expect(openSheets()).toEqual([]);
  }
  await expectHomeThenExit();
});

test('after a shared link, signing in and paying, it passes neither of those on the way Home', async () => {
  const { phone } = await server.signIn();
  await openApp(undefined, `/title/${film.id}`);
  await fill('Mobile number', phone);
  await tap('Send code');
  await screen.findByLabelText('Six-digit code');
  await fill('Six-digit code', server.standIns.sms.texts.at(-1).text);
  openAuthSessionAsync.mockImplementation((url) =>
    node.fetch(url, { redirect: 'manual' }).then(() => ({ type: 'success' })),
  );
  await screen.findByRole('button', { name: 'Share' });
  await tap('Play');
  await tap(/^Subscribe/);
  await playingVideo();

  await pressBack();
  await screen.findByRole('button', { name: 'Share' });
  await expectHomeThenExit();
});

test('it leads Home from a link that names no screen', async () => {
  await openApp(await server.signIn(), '/title/old/link');
  await screen.findByRole('button', { name: 'Go to Home' });
  await expectHomeThenExit();
});
