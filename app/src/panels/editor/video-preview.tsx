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
import { centredColumn, radius } from '@/ui/tokens';

/** What a sheet's heading and the controls take. */
const BARS_HEIGHT = 190;

/** Plays an ad or a trailer for an editor, inside a sheet. */
export function VideoPreview({ videoKey: key }: { videoKey: string }): ReactNode {
  const player = usePlayback(key, () => call(playbackApi.previewVideo, { params: { key } }));
  const maxWidth = (useWindowDimensions().height - BARS_HEIGHT) * WIDESCREEN;
  return (
    <>
      {/* Yoga would work out the picture's height before limiting its width. */}
      <Column style={[centredColumn, { maxWidth }]}>
        <Video player={player} style={styles.picture}>
          <PlaybackStatus player={player} />
        </Video>
      </Column>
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
  picture: { aspectRatio: WIDESCREEN, borderRadius: radius.md },
});
