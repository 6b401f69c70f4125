import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isActive } from '@/player/core/state';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** A viewer who is further behind than this reads of a goal in the chat before seeing it. */
const BEHIND_SEC = 5;

/** LIVE, or after a pause the way back to it. */
export function LiveEdge({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const behind = usePlayerState(player, (state) => state.behindLiveSec > BEHIND_SEC);
  const tunedIn = usePlayerState(player, isActive);
  if (!tunedIn) return null;
  if (!behind) return <Badge tone="live" label={t('live.badge')} style={styles.badge} />;
  return (
    <Touchable style={[styles.badge, styles.back]} onPress={player.reload}>
      <Icon icon={SkipForward} size={18} color="accent" />
      <Text variant="label" style={styles.words}>
        {t('live.backToLive')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { marginLeft: space.md },
  back: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
