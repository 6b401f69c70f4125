import { playbackApi } from '@movietv/domain/playback/api';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { call } from '@/data/call';
import { usePlayback } from '@/panels/playback/use-playback';
import { PlayButton } from '@/player/controls/buttons';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { Timeline } from '@/player/controls/timeline';
import { Video } from '@/player/video';
import { WIDESCREEN } from '@/ui/artwork';
import { Column, Row } from '@/ui/stack';
import { radius } from '@/ui/tokens';

/** What a sheet's heading and the controls take. */
const BARS_HEIGHT = 190;

/** Plays an ad or a trailer for an editor, inside a sheet. */
export function VideoPreview({ videoKey: key }: { videoKey: string }): ReactNode {
  const player = usePlayback(key, () => call(playbackApi.previewVideo, { params: { key } }));
  const maxWidth = (useWindowDimensions().height - BARS_HEIGHT) * WIDESCREEN;
  return (
    <>
      <Video player={player} style={[styles.picture, { maxWidth }]}>
        <PlaybackStatus player={player} />
      </Video>
      <Row gap="sm">
        <PlayButton player={player} />
        <Column fill>
          <Timeline player={player} />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', alignSelf: 'center', aspectRatio: WIDESCREEN, borderRadius: radius.md },
});
