import type { TitleCard } from '@movietv/domain/library/title-card';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { POSTER } from '@/ui/artwork';
import { PagedList, type Pages } from '@/ui/loading/paged-list';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { space } from '@/ui/tokens';
import { useNarrow } from '@/ui/window-shape';
import { PosterCard } from './poster-card';
import { usePageLayout } from './use-page-layout';

const SKELETON_ROWS = 3;

/** An endless grid, in a `ListScreen`, with as many columns as the window has room for. */
export function PosterGrid({ query, empty }: { query: Pages<TitleCard>; empty: ReactElement }): ReactNode {
  const { gutter, gap, posterWidth } = usePageLayout();
  const room = useWindowDimensions().width - 2 * gutter + gap;
  const columns = Math.max(useNarrow() ? 2 : 3, Math.round(room / (posterWidth + gap)));
  const width = Math.floor(room / columns - gap);
  return (
    <PagedList
      query={query}
      empty={empty}
      skeleton={
        <Skeleton style={[styles.skeleton, { gap }]}>
          {Array.from({ length: columns * SKELETON_ROWS }, (_, index) => (
            <Bone key={index} width={width} height={width / POSTER} />
          ))}
        </Skeleton>
      }
      numColumns={columns}
      keyExtractor={(title) => title.id}
      contentContainerStyle={{ paddingHorizontal: space.lg - gap / 2 }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PosterCard title={item} width={width} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.lg,
    paddingTop: space.sm,
  },
  cell: { alignItems: 'center', paddingVertical: space.sm },
});
