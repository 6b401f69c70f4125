import type { Clip } from '@movietv/domain/clips/api';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatClock, joinFacts } from '@/strings/format';
import { Icon } from '@/ui/icon';
import { MediaRow } from '@/ui/media-row';
import { ItemMenuButton } from '@/ui/sheets/item-menu';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';

export function ClipRow({ clip, onMenu }: { clip: Clip; onMenu: () => void }): ReactNode {
  const { t } = useTranslation();
  const { name, access, startSec, endSec } = clip;
  const episode = clip.kind !== 'movie' && t('common.episode', { number: clip.episodeNumber });

  function open(): void {
    const path = `/clip/${clip.id}`;
    if (access === 'allowed') router.navigate(path);
    else if (access === 'pass_required') router.navigate(`/pass?next=${path}`);
    else if (access === 'purchase_required') router.navigate(`/buy/${clip.titleId}?next=${path}`);
    else toast(t('clips.not_found'));
  }

  return (
    <MediaRow
      imageUrl={clip.frameUrl}
      title={name}
      detail={joinFacts(formatClock(endSec - startSec), episode, clip.titleName)}
      onPress={open}
      trailing={<ItemMenuButton name={name} onPress={onMenu} />}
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

const styles = StyleSheet.create({ reason: { flexShrink: 1 } });
