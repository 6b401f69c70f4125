import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openApp } from './support/phone';
import { playingVideo } from './support/playing';

const { server, publishFilm, signInWithPass, eventually } = backend;

/** Android says the same whether the window was enlarged or closed, and before the app is in front again. */
function leaveSmallWindow() {
  AppState.currentState = 'background';
  const [view] = screen.container.queryAll(({ props }) => props.allowsPictureInPicture);
  view.props.onPictureInPictureStop();
}

test('a video plays on when its small window is enlarged, and pauses when that is closed', async () => {
  const { episodes } = await publishFilm(server, { seconds: 120, rate: 2, sound: false });
  await openApp(await signInWithPass(server), `/watch/${episodes[0].id}`);
  const video = await playingVideo();

  const enlargedSec = video.currentTime;
  leaveSmallWindow();
  AppState.currentState = 'active';
  await eventually(() => expect(video.currentTime).toBeGreaterThan(enlargedSec + 1.5));

  leaveSmallWindow();
  await screen.findByRole('button', { name: 'Play' });
  expect(video.playing).toBe(false);
});
