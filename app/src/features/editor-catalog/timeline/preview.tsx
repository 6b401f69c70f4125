import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PlayButton } from '@/player/controls/buttons';
import { ActionLook } from '@/player/controls/control-action';
import { PlaybackStatus } from '@/player/controls/playback-status';
import { TracksAction } from '@/player/controls/tracks-action';
import { SKIP_SEC } from '@/player/core/state';
import type { PlayerProps } from '@/player/use-player-state';
import { Video } from '@/player/video';
import { formatClock } from '@/strings/format';
import { WIDESCREEN } from '@/ui/artwork';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/stack';
import { radius, space } from '@/ui/tokens';
import { KeyCap } from './key-cap';
import { useShortcuts } from './use-shortcuts';

/** The controls stand under the picture, so that a paused frame is not hidden by them. */
export function Preview({ player, positionSec }: PlayerProps & { positionSec: number }): ReactNode {
  const { t } = useTranslation();
  const move = (seconds: number) => (): void => player.seekBy(seconds);
  useShortcuts({
    Space: player.togglePlay,
    KeyK: player.togglePlay,
    KeyJ: move(-SKIP_SEC),
    KeyL: move(SKIP_SEC),
    ArrowLeft: move(-1),
    ArrowRight: move(1),
  });
  return (
    <Column>
      <Video player={player} style={styles.picture}>
        <Badge tone="raised" label={formatClock(positionSec)} style={styles.clock} />
        <PlaybackStatus player={player} />
      </Video>
      <Row>
        <Row fill>
          <IconButton
            icon={ChevronsLeft}
            label={t('timeline.back', { count: SKIP_SEC })}
            onPress={move(-SKIP_SEC)}
          />
          <IconButton icon={ChevronLeft} label={t('timeline.back', { count: 1 })} onPress={move(-1)} />
          <PlayButton player={player} />
          <IconButton icon={ChevronRight} label={t('timeline.forward', { count: 1 })} onPress={move(1)} />
          <IconButton
            icon={ChevronsRight}
            label={t('timeline.forward', { count: SKIP_SEC })}
            onPress={move(SKIP_SEC)}
          />
          <Row gap="xs" style={styles.keys}>
            {['J', '←', 'K', '→', 'L'].map((label) => (
              <KeyCap key={label} label={label} />
            ))}
          </Row>
        </Row>
        <ActionLook value="icon">
          <TracksAction player={player} />
        </ActionLook>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: WIDESCREEN, borderRadius: radius.lg },
  clock: { position: 'absolute', top: space.sm, right: space.sm },
  keys: { marginLeft: space.md },
});
