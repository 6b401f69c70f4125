import { browseApi } from '@movietv/domain/browse/api';
import type { Answer } from '@movietv/domain/endpoint';
import { libraryApi } from '@movietv/domain/library/api';
import type { TitleCard } from '@movietv/domain/library/title-card';
import type { Page } from '@movietv/domain/values';
import type { InfiniteData } from '@tanstack/react-query';
import { keyOf } from '../queries';
import { queryClient } from '../query-client';
import { rememberTappedCard } from './tapped-card';

const NONE: InfiniteData<Page<TitleCard>> = { pages: [{ items: [], next: null }], pageParams: [undefined] };

/** A list of liked titles, once `title` has been liked or unliked. */
export function withLike(titles: TitleCard[], title: TitleCard): TitleCard[] {
  const others = titles.filter(({ id }) => id !== title.id);
  return title.liked ? [title, ...others] : others;
}

/** Writes a like that the server has taken into the cached answers, so that none shows the old state again. */
export function cacheLike(title: TitleCard): void {
  const { id, liked } = title;
  const mark = <Card extends TitleCard>(card: Card): Card => (card.id === id ? { ...card, liked } : card);

  rememberTappedCard(title);
  queryClient.setQueryData<TitleCard>(
    keyOf(browseApi.title, { params: { titleId: id } }),
    (detail) => detail && mark(detail),
  );
  queryClient.setQueryData<Answer<typeof browseApi.home>>(keyOf(browseApi.home), (home) => {
    if (!home) return undefined;
    const rows = home.rows.map((row) => ({ ...row, titles: row.titles.map(mark) }));
    return { ...home, rows, featured: home.featured && mark(home.featured) };
  });
  queryClient.setQueryData<typeof NONE>(keyOf(libraryApi.liked, { query: {} }), (list) => {
    if (!list && !liked) return undefined;
    const { pages, pageParams } = list ?? NONE;
    const changed = pages.map((page, index) => ({
      ...page,
      items: withLike(page.items, { ...title, liked: liked && index === 0 }),
    }));
    return { pages: changed, pageParams };
  });
}
