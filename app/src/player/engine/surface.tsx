import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactNode } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import type { Engine } from '../core/engine';
import type { PhoneOutput } from './create-engine';

export interface SurfaceProps {
  engine: Engine;
  playing: boolean;
  isAd: boolean;
}

/** A small window that was enlarged has brought the app to the front by this time. */
const RETURN_MS = 1000;

/** Android plays on unseen when its small window is closed, and reports that just as it does an enlarging. */
function pauseUnlessAppReturns(video: VideoPlayer): void {
  const deadline = Date.now() + RETURN_MS;
  const ticks = video.addListener('timeUpdate', () => {
    const returned = AppState.currentState === 'active';
    if (!returned && Date.now() < deadline) return;
    ticks.remove();
    if (!returned) video.pause();
  });
}

/** expo-video itself keeps the screen awake while it plays. */
export function Surface({ engine, playing, isAd }: SurfaceProps): ReactNode {
  const { video, view } = engine.output as PhoneOutput;
  return (
    <VideoView
      ref={view}
      player={video}
      nativeControls={false}
      requiresLinearPlayback={isAd}
      allowsPictureInPicture
      startsPictureInPictureAutomatically={playing}
      onPictureInPictureStop={Platform.select({ android: () => pauseUnlessAppReturns(video) })}
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
