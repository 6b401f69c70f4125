import { browseApi } from '@movietv/domain/browse/api';
import { watchedShare, type EpisodeCard } from '@movietv/domain/library/progress';
import ListVideo from 'lucide-react-native/icons/list-video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { describeProgress } from '@/panels/titles/title-text';
import { SheetAction } from '@/player/controls/control-action';
import { Artwork, WIDESCREEN } from '@/ui/artwork';
import { Loaded } from '@/ui/loading/loaded';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { episodeLabel } from './episode-label';

const PICTURE = 148;
const STEP = PICTURE + space.md;

interface Props {
  titleId: string;
  currentId: string;
  onChoose: (episodeId: string) => void;
}

export function EpisodesAction({ onChoose, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetAction icon={ListVideo} label={t('player.episodes')}>
      {(close) => (
        <EpisodeStrip
          {...props}
          onChoose={(id) => {
            close();
            if (id !== props.currentId) onChoose(id);
          }}
        />
      )}
    </SheetAction>
  );
}

/** Side by side, which fits a phone on its side, and opened at the one that is playing. */
function EpisodeStrip({ titleId, currentId, onChoose }: Props): ReactNode {
  const title = useEndpoint(browseApi.title, { params: { titleId } });
  const skeleton = (
    <Skeleton>
      <Bone width={PICTURE} aspectRatio={WIDESCREEN} />
      <Bone width={PICTURE} />
    </Skeleton>
  );
  return (
    <Loaded query={title} skeleton={skeleton}>
      {({ episodes }) => (
        <FlatList
          horizontal
          data={episodes}
          initialScrollIndex={Math.max(0, episodes.findIndex(({ id }) => id === currentId) - 1)}
          getItemLayout={(_, index) => ({ index, length: STEP, offset: index * STEP })}
          renderItem={({ item }) => (
            <EpisodeTile episode={item} current={item.id === currentId} onPress={() => onChoose(item.id)} />
          )}
        />
      )}
    </Loaded>
  );
}

interface TileProps {
  episode: EpisodeCard;
  current: boolean;
  onPress: () => void;
}

function EpisodeTile({ episode, current, onPress }: TileProps): ReactNode {
  const { t } = useTranslation();
  const share = watchedShare(episode);
  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <Artwork url={episode.stillUrl} width={PICTURE} ratio={WIDESCREEN}>
        {share > 0 && <ProgressBar onArtwork value={share} label={t('player.position')} />}
      </Artwork>
      <Text variant="label" numberOfLines={2}>
        {episodeLabel(episode)}
      </Text>
      <Text variant="caption" color={current ? 'accent' : 'muted'}>
        {current ? t('player.nowPlaying') : describeProgress(episode)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { width: STEP, gap: space.xs, paddingRight: space.md } });
