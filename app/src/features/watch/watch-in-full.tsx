import type { TitlePlayback } from '@movietv/domain/playback/playback';
import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Button } from '@/ui/button';

/** Once a clip or an artist's moments are over, offers the first video that they were cut from. */
export function WatchInFull({ player }: PlayerProps<TitlePlayback>): ReactNode {
  const { t } = useTranslation();
  const episodeId = usePlayerState(
    player,
    ({ phase, programme }) => phase === 'ended' && programme?.about.sources[0]?.episode?.id,
  );
  if (!episodeId) return null;
  return (
    <Button
      look="primary"
      icon={Play}
      filled
      label={t('clips.watchInFull')}
      onPress={() => router.replace(`/watch/${episodeId}`)}
    />
  );
}
