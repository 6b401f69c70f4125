import { browseApi, type TitleSummary } from '@movietv/domain/browse/api';
import type { Answer } from '@movietv/domain/endpoint';
import { libraryApi } from '@movietv/domain/library/api';
import type { TitleCard } from '@movietv/domain/library/title-card';
import type { Page } from '@movietv/domain/values';
import type { InfiniteData } from '@tanstack/react-query';
import { keyOf } from './queries';
import { queryClient } from './query-client';

export interface Like {
  title: TitleCard;
  liked: boolean;
}

type LikedList = InfiniteData<Page<TitleCard>>;

const LIKED = keyOf(libraryApi.liked, { query: {} });
const NONE: LikedList = { pages: [{ items: [], next: null }], pageParams: [undefined] };

const cachedList = (): LikedList => queryClient.getQueryData(LIKED) ?? NONE;

export const isCachedAsLiked = (titleId: string): boolean =>
  cachedList().pages.some(({ items }) => items.some(({ id }) => id === titleId));

export function withLike(titles: TitleCard[], { title, liked }: Like): TitleCard[] {
  const others = titles.filter(({ id }) => id !== title.id);
  return liked ? [title, ...others] : others;
}

/** Writes a like that the server has taken into the cached answers, so that none shows the old state again. */
export function cacheLike({ title, liked }: Like): void {
  queryClient.setQueryData<TitleSummary>(
    keyOf(browseApi.title, { params: { titleId: title.id } }),
    (detail) => detail && { ...detail, liked },
  );
  queryClient.setQueryData<Answer<typeof browseApi.home>>(keyOf(browseApi.home), (home) =>
    home?.featured?.id === title.id ? { ...home, featured: { ...home.featured, liked } } : undefined,
  );
  if (liked === isCachedAsLiked(title.id)) return;
  const pages = cachedList().pages.map((page, index) => ({
    ...page,
    items: withLike(page.items, { title, liked: liked && index === 0 }),
  }));
  queryClient.setQueryData(LIKED, { ...cachedList(), pages });
}
