import { screen, waitFor } from '@testing-library/react-native';
import { openApp, tap } from './support/phone';
import { playingVideo } from './support/playing';

const { server, publishFilm, signInWithPass } = backend;

const swipesBack = () =>
  screen.container.queryAll(({ props }) => props.gestureEnabled === false).length === 0;

test('a swipe from the edge leaves an upright player, but not from its touch lock or a clip', async () => {
  const { episodes } = await publishFilm(server, {
    kind: 'entertainment',
    seconds: 120,
    rate: 2,
    sound: false,
  });
  await openApp(await signInWithPass(server), `/watch/${episodes[0].id}`);
  await playingVideo();

  for (const [button, swipes] of [
    ['Clip', false],
    ['Close', true],
    ['Lock screen', false],
  ]) {
    await tap(button);
    await waitFor(() => expect(swipesBack()).toBe(swipes));
  }
});
