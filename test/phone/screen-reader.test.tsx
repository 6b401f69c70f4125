import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fill, openApp, tap } from './support/phone';
import { playingVideo } from './support/playing';
import { sendSystemEvent } from './support/system-events';

const { server, publishFilm, signInWithPass, eventually } = backend;

test("a field's error is read aloud", async () => {
  await openApp();
  await fill('Mobile number', '12');
  await tap('Send code');

  const [error] = (await screen.findByRole('alert')).children;
  await eventually(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error));
});

test("the player's controls stay within reach, and a swipe moves its timeline", async () => {
  const { episodes } = await publishFilm(server, { seconds: 120, rate: 2, sound: false });
  await openApp(await signInWithPass(server), `/watch/${episodes[0].id}`);
  const video = await playingVideo();
  await sendSystemEvent(AccessibilityInfo, 'screenReaderChanged', true);
  await tap('Pause');

  // A double tap on the film's name arrives as a touch on the picture.
  const [controls] = screen.container.queryAll(({ props }) => props.id === 'shown-controls');
  const picture = controls.children.find(({ props }) => props.onResponderRelease);
  await act(() => picture.props.onResponderRelease({ nativeEvent: { pageX: 0, timestamp: 0 } }));
  expect(controls).toHaveProp('id', 'shown-controls');

  // iOS looks at `role` first, and knows no slider.
  const { props } = screen.getByRole('adjustable');
  expect(props.role ?? props.accessibilityRole).toBe('adjustable');
  const pausedSec = video.currentTime;
  await act(() => props.onAccessibilityAction({ nativeEvent: { actionName: 'increment' } }));
  expect(video.currentTime).toBeGreaterThan(pausedSec + 5);
});
