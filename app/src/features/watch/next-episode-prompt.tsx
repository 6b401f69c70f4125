import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Button } from '@/ui/button';
import { Row } from '@/ui/stack';
import { countdownSec, isFinishing } from './autoplay';
import type { NextEpisode } from './use-next-episode';

export function NextEpisodePrompt({
  player,
  next,
}: PlayerProps<EpisodePlayback> & { next: NextEpisode }): ReactNode {
  const { t } = useTranslation();
  const finishing = usePlayerState(player, isFinishing);
  const count = usePlayerState(player, (state) => (next.cancelled ? null : countdownSec(state)));
  if (!finishing) return null;
  return (
    <Row gap="sm">
      {count !== null && <Button label={t('common.cancel')} onPress={next.cancel} />}
      <Button
        look="primary"
        icon={Play}
        filled
        label={count === null ? t('player.nextEpisode') : t('player.nextEpisodeIn', { count })}
        onPress={next.play}
      />
    </Row>
  );
}
