import type { EpisodePlayback } from '@movietv/domain/playback/playback';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, radius, shadow, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { countdownSec, isFinishing } from './autoplay';
import { episodeLabel } from './episode-label';
import type { NextEpisode } from './use-next-episode';

const STILL_WIDTH = 80;

interface Props extends PlayerProps<EpisodePlayback> {
  next: NextEpisode;
}

export function NextEpisodePrompt({ player, next }: Props): ReactNode {
  const { t } = useTranslation();
  const finishing = usePlayerState(player, isFinishing);
  const count = usePlayerState(player, (state) => (next.cancelled ? null : countdownSec(state)));
  if (!finishing) return null;
  const label = count === null ? t('player.nextEpisode') : t('player.nextEpisodeIn', { count });
  return (
    <Row gap="sm" style={styles.prompt}>
      {count !== null && (
        <IconButton icon={X} label={t('common.cancel')} style={styles.cancel} onPress={next.cancel} />
      )}
      <Touchable aria-label={label} style={styles.card} onPress={next.play}>
        <Artwork url={next.episode.stillUrl} width={STILL_WIDTH} ratio={WIDESCREEN} style={styles.still}>
          <View style={styles.play}>
            <Icon icon={Play} size={18} filled />
          </View>
        </Artwork>
        <View style={styles.words}>
          <Text variant="strong" color="onAccent" style={styles.count}>
            {label}
          </Text>
          <Text variant="caption" color="onAccent" numberOfLines={1}>
            {episodeLabel(next.episode)}
          </Text>
        </View>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  prompt: { maxWidth: '100%' },
  cancel: { backgroundColor: colors.raised },
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.accent,
  },
  play: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: shadow(0.35) },
  still: { flexShrink: 1 },
  count: { fontVariant: ['tabular-nums'] },
  words: { maxWidth: 200, paddingHorizontal: space.md },
});
