import type { MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/strings/format';
import { IconButton } from '@/ui/button';
import { Header } from '@/ui/screen';
import { Row } from '@/ui/stack';
import { useWide } from '@/ui/window-shape';
import { EpisodeSheet } from './episode-sheet';

export function EpisodeHeader({ episode }: { episode: MarkedEpisode }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { titleId, titleName, number, name, previousId, nextId } = episode;
  const [renaming, setRenaming] = useState(false);
  const neighbours = [
    { id: previousId, icon: SkipBack, label: t('catalog.previousEpisode') },
    { id: nextId, icon: SkipForward, label: t('catalog.nextEpisode') },
  ];
  return (
    <>
      <Header
        title={joinFacts(wide && titleName !== name && titleName, number, name)}
        parent={`/editor/titles/${titleId}`}
      >
        <Row style={{ marginLeft: 'auto' }}>
          <IconButton
            icon={Pencil}
            size={18}
            label={t('catalog.editEpisode')}
            onPress={() => setRenaming(true)}
          />
          {(previousId ?? nextId) &&
            neighbours.map(({ id, ...button }) => (
              <IconButton
                key={button.label}
                size={18}
                disabled={!id}
                onPress={() => id && router.replace(`/editor/titles/${titleId}/episodes/${id}`)}
                {...button}
              />
            ))}
        </Row>
      </Header>
      {renaming && <EpisodeSheet episode={episode} onClose={() => setRenaming(false)} />}
    </>
  );
}
