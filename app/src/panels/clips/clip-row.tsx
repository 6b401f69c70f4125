import type { Clip } from '@movietv/domain/clips/api';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { playTitle } from '@/panels/titles/title-links';
import { hasEpisodes } from '@/panels/titles/title-text';
import { formatClock, joinFacts } from '@/strings/format';
import { Icon } from '@/ui/icon';
import { MediaRow } from '@/ui/media-row';
import { ItemMenuButton } from '@/ui/sheets/item-menu';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';

export function ClipRow({ clip, onMenu }: { clip: Clip; onMenu: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, access, startSec, endSec } = clip;
  const episode = hasEpisodes(clip) && t('common.episode', { number: clip.episodeNumber });

  function open(): void {
    if (access === 'not_found') toast(t('clips.not_found'));
    else playTitle({ id: clip.titleId, access }, `/clip/${clip.id}`);
  }

  return (
    <MediaRow
      imageUrl={clip.frameUrl}
      title={name}
      detail={joinFacts(formatClock(endSec - startSec), episode, clip.titleName)}
      onPress={open}
      trailing={
        <Row style={styles.menu}>
          <ItemMenuButton name={name} onPress={onMenu} />
        </Row>
      }
    >
      {access !== 'allowed' && (
        <Row gap="xs">
          <Icon icon={Lock} size={13} color="accent" />
          <Text variant="caption" color="accent" style={styles.reason}>
            {t(`clips.${access}`)}
          </Text>
        </Row>
      )}
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  reason: { flexShrink: 1 },
  menu: { marginLeft: -space.sm, marginRight: -space.md },
});
