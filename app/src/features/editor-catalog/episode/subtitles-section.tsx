import type { MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import { subtitlesApi } from '@movietv/domain/catalog/subtitles-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { DeleteButton } from '@/panels/editor/delete-button';
import { joinFacts } from '@/strings/format';
import { Section } from '@/ui/section';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { ReviewedDropZone } from '../drop/reviewed-drop-zone';
import { readSubtitles } from '../videos/read-subtitles';

export function SubtitlesSection({ episode }: { episode: MarkedEpisode }): ReactNode {
  const { t } = useTranslation();
  const video = episode.video ?? episode.pendingVideo;
  if (!video) return null;
  return (
    <Section title={t('catalog.subtitles')}>
      {video.subtitleTracks.map(({ id: trackId, name, cueCount, embedded }) => (
        <Row key={trackId}>
          <Column fill>
            <Text>{name}</Text>
            <Text variant="caption" color="muted">
              {joinFacts(t('catalog.cueCount', { count: cueCount }), embedded && t('catalog.embedded'))}
            </Text>
          </Column>
          <DeleteButton
            iconOnly
            label={t('catalog.deleteNamed', { name })}
            onDelete={() => call(subtitlesApi.remove, { params: { id: episode.id, trackId } })}
          />
        </Row>
      ))}
      <ReviewedDropZone
        texts
        titleId={episode.titleId}
        label={t('catalog.chooseSubtitles')}
        dropLabel={t('catalog.dropSubtitles')}
        plan={async (files) => ({
          additions: [
            {
              number: episode.number,
              name: episode.name,
              episodeId: episode.id,
              subtitles: await readSubtitles(files),
            },
          ],
          repeats: [],
          leftovers: [],
        })}
      />
    </Section>
  );
}
