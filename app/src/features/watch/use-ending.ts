import { browseApi, type TitleDetail } from '@movietv/domain/browse/api';
import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import { useState } from 'react';
import { useEndpoint } from '@/data/queries';
import type { Player } from '@/player/core/player';
import { usePlayerState } from '@/player/use-player-state';
import { isFinishing } from './autoplay';

export interface Ending {
  title: TitleDetail;
  /** False while the credits still run. */
  over: boolean;
  /** The end screen is shown when it is over, or sooner if the viewer asks. */
  shown: boolean;
  show: () => void;
  /** Back to the credits, or to the start of what is over. */
  watch: () => void;
}

/** Null until a film or a last episode is finishing. It stays null for a viewer whom the sleep timer has left asleep. */
export function useEnding(player: Player<EpisodePlayback>): Ending | null {
  const titleId = usePlayerState(player, (state) => {
    const about = state.programme?.about;
    return about && !about.next && !state.asleep && isFinishing(state) ? about.titleId : '';
  });
  const title = useEndpoint(browseApi.title, { params: { titleId } }, { enabled: !!titleId }).data;
  const over = usePlayerState(player, (state) => state.phase === 'ended');
  const [asked, setAsked] = useState(false);
  if (asked && !title) setAsked(false);
  if (!title) return null;

  return {
    title,
    over,
    shown: over || asked,
    show: () => setAsked(true),
    watch() {
      setAsked(false);
      player.play();
    },
  };
}
