import type { ListedTitle } from '@movietv/domain/catalog/titles-api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWon, joinFacts } from '@/strings/format';
import { Artwork, POSTER } from '@/ui/artwork';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useRoomy } from '@/ui/window-shape';
import { StandingStatus } from '../title/standing';

const POSTER_WIDTH = 52;

export function TitleRow({ title }: { title: ListedTitle }): ReactNode {
  const { t } = useTranslation();
  const roomy = useRoomy();
  const { id, kind, name, year, posterUrl, episodeCount, isNewRelease, price, standing } = title;
  return (
    <Touchable style={styles.row} onPress={() => router.navigate(`/editor/titles/${id}`)}>
      <Artwork url={posterUrl} width={POSTER_WIDTH} ratio={POSTER} />
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {joinFacts(
            year,
            t(`kind.${kind}`),
            kind !== 'movie' && t('catalog.episodeCount', { count: episodeCount }),
            isNewRelease && t('catalog.isNewRelease'),
            isNewRelease && price && formatWon(price),
          )}
        </Text>
        {!roomy && <StandingStatus standing={standing} />}
      </Column>
      {roomy && <StandingStatus standing={standing} />}
    </Touchable>
  );
}

export function TitleRowsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((row) => (
        <Row key={row} style={styles.row}>
          <Bone width={POSTER_WIDTH} aspectRatio={POSTER} />
          <Bone width="50%" />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
  },
});
