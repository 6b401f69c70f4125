import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { FormSkeleton } from '@/panels/editor/form-skeleton';
import { WIDESCREEN } from '@/ui/artwork';
import { Loaded } from '@/ui/loading/loaded';
import { Notice } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { useWide } from '@/ui/window-shape';
import { MarkingDesk } from '../timeline/marking-desk';
import { pollWhileEncoding } from '../videos/poll-while-encoding';
import { DeleteEpisode } from './delete-episode';
import { EpisodeHeader } from './episode-header';
import { SubtitlesSection } from './subtitles-section';
import { VideoSection } from './video-section';

export function EpisodeScreen(): ReactNode {
  const { t } = useTranslation();
  const { id: titleId, episodeId: id } = useLocalSearchParams<{ id: string; episodeId: string }>();
  const query = useEndpoint(
    episodesApi.get,
    { params: { id } },
    { refetchInterval: ({ state: { data } }) => pollWhileEncoding(data ? [data] : []) },
  );
  const body = useRef<ComponentRef<typeof ScrollView>>(null);
  const wide = useWide();
  return (
    <Screen>
      {query.data ? (
        <EpisodeHeader episode={query.data} />
      ) : (
        <Header title={t('catalog.episodes')} parent={`/editor/titles/${titleId}`} />
      )}
      <Loaded query={query} skeleton={<FormSkeleton width={wide ? '60%' : '100%'} ratio={WIDESCREEN} />}>
        {(episode) => {
          const playable = [episode.pendingVideo, episode.video].find(
            (video) => video?.previewQuality && !video.failure,
          );
          return (
            <ScrollBody wide ref={body} key={episode.id}>
              {playable ? (
                <MarkingDesk
                  episode={episode}
                  video={playable}
                  onReveal={() => body.current?.scrollTo({ y: 0, animated: false })}
                />
              ) : (
                <Notice text={t('timeline.notYet')} />
              )}
              <VideoSection episode={episode} />
              <SubtitlesSection episode={episode} />
              <DeleteEpisode episode={episode} />
            </ScrollBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}
