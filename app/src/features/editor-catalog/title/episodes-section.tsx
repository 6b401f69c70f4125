import type { EditedTitle } from '@movietv/domain/catalog/titles-api';
import { looselyHolds } from '@movietv/domain/characters';
import { PAGE_SIZE } from '@movietv/domain/values';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/forms/search-field';
import { Section } from '@/ui/section';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { planDrop } from '../drop/plan-drop';
import { ReviewedDropZone } from '../drop/reviewed-drop-zone';
import { sendVideo } from '../videos/send-episode-files';
import { VideoRow } from '../videos/video-row';

/** A long list shows its end first, where the new episodes are. */
export function EpisodesSection({ title }: { title: EditedTitle }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [shown, setShown] = useState(PAGE_SIZE);
  const found = title.episodes.filter(({ number, name }) => looselyHolds(joinFacts(number, name), typed));
  return (
    <Section title={t(title.fields.kind === 'movie' ? 'catalog.video' : 'catalog.episodes')}>
      {(title.episodes.length > PAGE_SIZE || typed !== '') && (
        <SearchField label={t('catalog.searchEpisodes')} value={typed} onChangeText={setTyped} />
      )}
      {typed !== '' && found.length === 0 && <Text color="muted">{t('catalog.noEpisodeFound')}</Text>}
      {found.length > shown && (
        <Button label={t('catalog.showEarlier')} onPress={() => setShown(shown + PAGE_SIZE)} />
      )}
      <Column>
        {found.slice(-shown).map((episode) => (
          <VideoRow
            key={episode.id}
            title={joinFacts(episode.number, episode.name)}
            slot={episode}
            fact={episode.momentCount > 0 && t('catalog.momentCount', { count: episode.momentCount })}
            onPress={() => router.navigate(`/editor/titles/${title.id}/episodes/${episode.id}`)}
            onFile={(file) => sendVideo(episode.id, episode, file)}
          />
        ))}
      </Column>
      <ReviewedDropZone
        titleId={title.id}
        label={t('catalog.chooseEpisodeFiles')}
        dropLabel={t('catalog.dropEpisodeFiles')}
        plan={(files) => planDrop(title, files)}
      />
    </Section>
  );
}
