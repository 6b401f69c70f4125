import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ControlAction } from '@/player/controls/control-action';
import { usePlayerState, type PlayerProps } from '@/player/use-player-state';
import { Badge } from '@/ui/badge';
import { space } from '@/ui/tokens';

/** A viewer who is further behind than this reads of a goal in the chat before seeing it. */
const BEHIND_SEC = 5;

/** LIVE, or after a pause the way back to it. */
export function LiveEdge({ player }: PlayerProps): ReactNode {
  const { t } = useTranslation();
  const behind = usePlayerState(player, (state) => state.behindLiveSec > BEHIND_SEC);
  if (behind)
    return <ControlAction icon={SkipForward} label={t('live.backToLive')} onPress={player.reload} />;
  return <Badge tone="live" label={t('live.badge')} style={styles.badge} />;
}

const styles = StyleSheet.create({ badge: { marginLeft: space.md } });
