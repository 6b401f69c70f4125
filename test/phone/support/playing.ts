import { Platform } from 'react-native';
import { videos } from '../stand-ins/video';

/** Waits for a video to advance from wherever it is, and gives it. */
export async function playingVideo() {
  const [video, fromSec] = await backend.eventually(() => {
    const playing = videos.filter((each) => each.playing);
    expect(playing).toHaveLength(1);
    return [playing[0], playing[0].currentTime];
  });
  await backend.eventually(() => expect(video.currentTime).toBeGreaterThan(fromSec + 0.3));
  return video;
}

/** Android runs no JS timer meanwhile, so wait with `backend.eventually`. */
export async function whileLocked(steps) {
  if (Platform.OS === 'android') appTimers.freeze();
  try {
    await steps();
  } finally {
    appTimers.thaw();
  }
}
