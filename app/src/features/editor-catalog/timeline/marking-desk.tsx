import type { MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import type { Video } from '@movietv/domain/media/video';
import { playbackApi } from '@movietv/domain/playback/api';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { call } from '@/data/call';
import { usePlayback } from '@/panels/playback/use-playback';
import { usePlayerState } from '@/player/use-player-state';
import { WIDESCREEN } from '@/ui/artwork';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { space } from '@/ui/tokens';
import { lanesOf } from './lanes';
import { MarkingPanel } from './marking-panel';
import { MarksList } from './marks-list';
import { Preview } from './preview';
import { Timeline } from './timeline';
import { useMarking } from './use-marking';

/** What the header and the player's buttons take of a phone held sideways. */
const BARS_HEIGHT = 140;

interface Props {
  episode: MarkedEpisode;
  video: Video;
  /** Brings the preview into sight. */
  onReveal: () => void;
}

/** Where an episode's artist moments, intro and credits are marked while it plays. */
export function MarkingDesk({ episode, video, onReveal }: Props): ReactNode {
  const params = { id: episode.id };
  const player = usePlayback(video.key, () => call(playbackApi.previewEpisode, { params }), { paused: true });
  const durationSec = video.durationSec ?? 0;
  const positionSec = usePlayerState(player, (state) => Math.min(durationSec, Math.round(state.positionSec)));
  const marking = useMarking(episode.id, positionSec);
  // Deleting the episode goes on to leave, and has asked already.
  const idle = useIsMutating() === 0;
  const { width, height } = useWindowDimensions();
  const sideBySide = width > Math.max(height, 720);

  // A player reads its list of tracks once, so it loads again to learn of a new one.
  const trackCount = video.subtitleTracks.length;
  useEffect(() => {
    const { programme, paused } = player.getState();
    if (programme) player.reload();
    if (paused) player.pause();
  }, [player, trackCount]);

  const panel = <MarkingPanel titleId={episode.titleId} marking={marking} />;
  return (
    <>
      <View style={styles.top}>
        <View style={[styles.preview, sideBySide && { maxWidth: (height - BARS_HEIGHT) * WIDESCREEN }]}>
          <Preview player={player} positionSec={positionSec} />
        </View>
        {sideBySide && <View style={styles.panel}>{panel}</View>}
      </View>
      <Timeline
        durationSec={durationSec}
        positionSec={positionSec}
        lanes={lanesOf(episode, durationSec)}
        selection={marking.span}
        onSeek={player.seek}
      />
      {!sideBySide && panel}
      <MarksList
        episode={episode}
        onSeek={(seconds) => {
          player.seek(seconds);
          onReveal();
        }}
        onEdit={marking.edit}
      />
      <UnsavedGuard unsaved={idle && (marking.draft.startSec !== undefined || marking.name.typed !== '')} />
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: space.lg, marginVertical: -space.sm },
  preview: { flex: 3 },
  panel: { flex: 2 },
});
