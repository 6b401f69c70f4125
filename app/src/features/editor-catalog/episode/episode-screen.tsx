import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { joinFacts } from '@/strings/format';
import { IconButton } from '@/ui/button';
import { Loaded } from '@/ui/loading/loaded';
import { MediaRowsSkeleton } from '@/ui/media-row';
import { Notice } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { useWide } from '@/ui/use-wide';
import { MarkingDesk } from '../timeline/marking-desk';
import { pollWhileEncoding } from '../videos/poll-while-encoding';
import { DeleteEpisode } from './delete-episode';
import { EpisodeSheet } from './episode-sheet';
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
  const [renaming, setRenaming] = useState(false);
  const body = useRef<ComponentRef<typeof ScrollView>>(null);
  const wide = useWide();
  const { titleName, number, name, previousId, nextId } = query.data ?? {};
  const open = (episodeId?: string | null): void =>
    router.replace(`/editor/titles/${titleId}/episodes/${episodeId ?? id}`);
  return (
    <Screen>
      <Header title={joinFacts(wide && titleName, number, name)} parent={`/editor/titles/${titleId}`}>
        <IconButton
          icon={Pencil}
          size={18}
          label={t('catalog.editEpisode')}
          onPress={() => setRenaming(true)}
        />
        {(previousId ?? nextId) && (
          <>
            <IconButton
              icon={SkipBack}
              size={18}
              label={t('catalog.previousEpisode')}
              disabled={!previousId}
              onPress={() => open(previousId)}
            />
            <IconButton
              icon={SkipForward}
              size={18}
              label={t('catalog.nextEpisode')}
              disabled={!nextId}
              onPress={() => open(nextId)}
            />
          </>
        )}
      </Header>
      <Loaded query={query} skeleton={<MediaRowsSkeleton />}>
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
              {renaming && <EpisodeSheet episode={episode} onClose={() => setRenaming(false)} />}
            </ScrollBody>
          );
        }}
      </Loaded>
    </Screen>
  );
}
