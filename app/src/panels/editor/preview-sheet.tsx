import { playbackApi } from '@movietv/domain/playback/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { call } from '@/data/call';
import { usePlayback } from '@/panels/playback/use-playback';
import { PlayButton } from '@/player/controls/buttons';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { Timeline } from '@/player/controls/timeline';
import { Video } from '@/player/video';
import { WIDESCREEN } from '@/ui/artwork';
import { Sheet } from '@/ui/sheets/sheet';
import { Column, Row } from '@/ui/stack';
import { radius } from '@/ui/tokens';

interface Props {
  title: string;
  videoKey: string;
  onClose: () => void;
}

/** Plays an ad or a trailer for an editor. */
export function PreviewSheet({ videoKey: key, ...sheet }: Props): ReactNode {
  const player = usePlayback(key, () => call(playbackApi.previewVideo, { params: { key } }));
  const controls = (
    <Row gap="sm">
      <PlayButton player={player} />
      <Column fill>
        <Timeline player={player} />
      </Column>
    </Row>
  );
  return (
    <Sheet footer={controls} {...sheet}>
      <Video player={player} style={styles.picture}>
        <PlaybackStatus player={player} />
      </Video>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: WIDESCREEN, borderRadius: radius.md } });
