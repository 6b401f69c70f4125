import { episodesApi, type MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { DeleteButton } from '@/panels/editor/delete-button';
import { Section } from '@/ui/section';
import { sendVideo } from '../videos/send-episode-files';
import { VideoRow } from '../videos/video-row';

export function VideoSection({ episode }: { episode: MarkedEpisode }): ReactNode {
  const { t } = useTranslation();
  const { id, name, video, pendingVideo } = episode;
  return (
    <Section title={t('catalog.video')}>
      <VideoRow
        replaceable
        title={video?.fileName ?? name}
        slot={episode}
        onFile={(file) => sendVideo(id, episode, file)}
      >
        {video && pendingVideo && (
          <DeleteButton
            label={t('catalog.dropReplacement')}
            warning={t('catalog.dropReplacementWarning', { name: pendingVideo.fileName })}
            onDelete={() => call(episodesApi.dropPendingVideo, { params: { id, key: pendingVideo.key } })}
          />
        )}
      </VideoRow>
    </Section>
  );
}
