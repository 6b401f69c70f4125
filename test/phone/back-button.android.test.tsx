import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { fill, openApp, openSheets, pressBack, tap } from './support/phone';
import { playingVideo } from './support/playing';

const { server, publishFilm, insertChannel, signInWithPass } = backend;

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
beforeEach(() => exitApp.mockClear());

test('it leads from the code to the number, and from there out of the app', async () => {
  await openApp();
  await fill('Mobile number', '010 2345 6789');
  await tap('Send code');
  await screen.findByLabelText('Six-digit code');

  await pressBack();
  await screen.findByLabelText('Mobile number');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalled();
});

test('in the editor area it asks about an unsaved form, and then leads Home', async () => {
  await openApp(await server.signIn({ role: 'editor' }), '/editor/pass');
  await fill('Plan name', 'Gold');

  await pressBack();
  await screen.findByText('Discard your changes?');
  await pressBack();
  expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Gold');
  await pressBack();
  await tap('Discard');
  await screen.findByText('Nothing to watch yet');
  expect(exitApp).not.toHaveBeenCalled();
  await pressBack();
  expect(exitApp).toHaveBeenCalled();
});

test('in the player it undoes one thing at a time, and nothing under the touch lock', async () => {
  const show = await publishFilm(server, { kind: 'entertainment', seconds: 120, rate: 2, sound: false });
  await openApp(await signInWithPass(server), `/title/${show.id}`);
  await tap('Play');
  await playingVideo();
  await tap('Full screen');

  await tap('Sleep timer');
  await pressBack();
  expect(openSheets()).toEqual([]);

  await tap('Clip');
  await pressBack();
  await tap('Clip');
  await fill('Clip name', 'Encore');
  await pressBack();
  await tap('Discard');
  expect(screen.queryByLabelText('Clip name')).toBeNull();

  await tap('Lock screen');
  await pressBack();
  await tap('Unlock screen');
  await screen.findByLabelText('Exit full screen');

  await pressBack();
  await screen.findByLabelText('Full screen');
  await pressBack();
  await screen.findByLabelText('Share');
});

test('on a channel that a link opened, it leaves full screen and then leads Home', async () => {
  const { id } = await insertChannel(server);
  await openApp(await signInWithPass(server), `/channel/${id}`);
  await screen.findByText('Off air');
  await tap('Full screen');

  await pressBack();
  await screen.findByLabelText('Full screen');
  await pressBack();
  await screen.findByText('Live now');
  expect(exitApp).not.toHaveBeenCalled();
});
