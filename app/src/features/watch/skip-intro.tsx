import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Button } from '@/ui/button';

export function SkipIntro({ player }: PlayerProps<EpisodePlayback>): ReactNode {
  const { t } = useTranslation();
  const intro = usePlayerState(player, ({ programme, range, positionSec, hasPicture }) => {
    const marked = hasPicture && !range?.isAd && programme?.about.intro;
    return marked && positionSec >= marked.startSec && positionSec < marked.endSec - 1 ? marked : null;
  });
  return intro && <Button label={t('player.skipIntro')} onPress={() => player.seek(intro.endSec)} />;
}
