import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatPanel } from '@/panels/chat/chat-panel';
import { ChatToggle } from '@/panels/chat/chat-toggle';
import { ClipAction, ClipMode } from '@/panels/clips/mode/clip-mode';
import { ControlAction } from '@/player/controls/control-action';
import { usePlayerState } from '@/player/use-player-state';
import { Button } from '@/ui/button';
import { EndScreen } from './end-screen';
import { episodeLabel } from './episode-label';
import { EpisodesAction } from './episodes-action';
import { NextEpisodePrompt } from './next-episode-prompt';
import { SkipIntro } from './skip-intro';
import { useEnding } from './use-ending';
import { useEpisodePlayer } from './use-episode-player';
import { useNextEpisode } from './use-next-episode';
import { WatchStage } from './watch-stage';

export function WatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { player, playEpisode } = useEpisodePlayer();
  const next = useNextEpisode(player, playEpisode);
  const about = usePlayerState(player, (state) => state.programme?.about);
  const ending = useEnding(player);
  const clipping = usePlayerState(player, (state) => state.detour !== null);
  const [chatShown, setChatShown] = useState(true);
  const episode = about?.sources[0]?.episode;
  const oneOfMany = episode && (next !== null || episode.number > 1);
  return (
    <WatchStage
      player={player}
      subtitle={oneOfMany ? episodeLabel(episode) : undefined}
      aside={about?.chatRoom && <ChatPanel room={about.chatRoom} />}
      asideShown={chatShown}
      overlay={
        clipping
          ? episode && <ClipMode player={player} episodeId={episode.id} />
          : ending?.shown && <EndScreen ending={ending} />
      }
      topButtons={about?.chatRoom && <ChatToggle shown={chatShown} onToggle={setChatShown} />}
      firstActions={<ClipAction player={player} />}
      lastActions={
        <>
          {oneOfMany && (
            <EpisodesAction titleId={about.titleId} currentId={episode.id} onChoose={playEpisode} />
          )}
          {next && <ControlAction icon={SkipForward} label={t('player.next')} onPress={next.play} />}
        </>
      }
      prompts={
        <>
          <SkipIntro player={player} />
          {next && <NextEpisodePrompt player={player} next={next} />}
          {!!ending?.title.similar.length && <Button label={t('browse.similar')} onPress={ending.show} />}
        </>
      }
    />
  );
}
