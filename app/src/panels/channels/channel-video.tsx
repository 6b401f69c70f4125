import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { FullScreenButton } from '@/player/controls/buttons';
import { ActionLook } from '@/player/controls/control-action';
import { ControlsLayer } from '@/player/controls/controls-layer';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { QualityAction } from '@/player/controls/quality-action';
import { SleepAction } from '@/player/controls/sleep-action';
import { TracksAction } from '@/player/controls/tracks-action';
import { Transport } from '@/player/controls/transport';
import { VolumeControl } from '@/player/controls/volume-control';
import type { FullScreen } from '@/player/use-full-screen';
import { usePlayerState } from '@/player/use-player-state';
import { Video } from '@/player/video';
import { Row } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { useLarge } from '@/ui/window-shape';
import { LiveEdge } from './live-edge';
import { OffAir } from './off-air';
import type { ChannelPlayer } from './use-channel-player';

interface Props extends ChannelPlayer, Pick<ViewProps, 'style'> {
  topBar?: ReactNode;
  fullScreen?: FullScreen;
  /** The edges of the screen that it touches. */
  edges?: Edge[];
}

/** A channel's picture with its controls. */
export function ChannelVideo({ player, offAir, topBar, fullScreen, edges = [], style }: Props): ReactNode {
  const padding = useLarge() ? space.lg : space.xs;
  const bars = [StyleSheet.absoluteFill, styles.seeThrough, edges.length > 0 && { padding }];
  const failed = usePlayerState(player, (state) => state.phase === 'failed') && !offAir;
  const hasTracks = usePlayerState(
    player,
    ({ tracks }) => tracks.audio.length > 1 || tracks.subtitles.length > 0,
  );
  return (
    <Video player={player} style={style}>
      <ControlsLayer player={player} onFullScreen={fullScreen?.toggle}>
        {offAir && <OffAir />}
        <SafeAreaView edges={edges} style={bars}>
          {topBar}
        </SafeAreaView>
        {!offAir && <Transport player={player} />}
        <SafeAreaView edges={edges} style={[bars, styles.low]}>
          {!failed && (
            <Row>
              <Row fill>{!offAir && <LiveEdge player={player} />}</Row>
              <VolumeControl player={player} />
              <ActionLook value="icon">
                {hasTracks && <TracksAction player={player} />}
                <SleepAction player={player} />
                <QualityAction player={player} />
              </ActionLook>
              {fullScreen && <FullScreenButton fullScreen={fullScreen} />}
            </Row>
          )}
        </SafeAreaView>
      </ControlsLayer>
      {!offAir && <PlaybackStatus player={player} />}
    </Video>
  );
}

const styles = StyleSheet.create({
  seeThrough: { pointerEvents: 'box-none' },
  low: { justifyContent: 'flex-end' },
});
