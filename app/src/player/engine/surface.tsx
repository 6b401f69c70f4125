import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Engine } from '../core/engine';
import type { PhoneOutput } from './create-engine';

export interface SurfaceProps {
  engine: Engine;
  playing: boolean;
  isAd: boolean;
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
      allowsVideoFrameAnalysis={false}
      style={StyleSheet.absoluteFill}
    />
  );
}
