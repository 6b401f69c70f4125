import { playbackApi } from '@movietv/domain/playback/api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { call } from '@/data/call';
import { usePlayback } from '@/panels/playback/use-playback';
import { withoutAds } from '@/player/core/programme';
import { usePlayerState } from '@/player/use-player-state';
import { joinFacts } from '@/strings/format';
import { episodeLabel } from './episode-label';
import { MomentStepper } from './moment-stepper';
import { WatchInFull } from './watch-in-full';
import { WatchStage } from './watch-stage';

export function ArtistScreen(): ReactNode {
  const { titleId: id, name = '' } = useLocalSearchParams<{ titleId: string; name?: string }>();
  const player = usePlayback(`${id}/${name}`, () =>
    call(playbackApi.playArtist, { params: { id }, body: { name } }),
  );
  const about = usePlayerState(player, (state) => state.programme?.about);
  // It is -1 until the first moment, which may follow an ad.
  const index = usePlayerState(player, ({ programme, range }) =>
    range ? withoutAds(programme).indexOf(range) : -1,
  );
  const episode = about?.kind !== 'movie' && about?.sources[about.ranges[index]?.source ?? 0]?.episode;
  return (
    <WatchStage
      player={player}
      subtitle={joinFacts(name, episode && episodeLabel(episode))}
      aboveTimeline={
        about &&
        index >= 0 && <MomentStepper index={index} total={about.ranges.length} onStep={player.goTo} />
      }
      prompts={<WatchInFull player={player} />}
    />
  );
}
