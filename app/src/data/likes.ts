import { libraryApi } from '@movietv/domain/library/api';
import { titleCard, type TitleCard } from '@movietv/domain/library/title-card';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { withLike } from './offline/cached-likes';
import { outbox } from './offline/outbox';
import { usePages } from './queries';

/** Shows at once, online or not. The card goes with it, so that Liked can list the title without the server. */
export function setLiked(title: TitleCard, liked: boolean): void {
  outbox.add({ type: 'like', title: titleCard.parse({ ...title, liked }) });
}

const useWaitingLikes = (): TitleCard[] =>
  useStore(outbox.waiting).flatMap((change) => (change.type === 'like' ? [change.title] : []));

export const useLiked = (title: TitleCard): boolean =>
  (useWaitingLikes().find(({ id }) => id === title.id) ?? title).liked;

type LikedTitles = Omit<UseInfiniteQueryResult, 'data'> & { data: TitleCard[] | undefined };

/** What the server last listed, if anything, changed by the likes that have not reached it yet. */
export function useLikedTitles(): LikedTitles {
  const listed = usePages(libraryApi.liked, { query: {} });
  const waiting = useWaitingLikes();
  const known = listed.data !== undefined || waiting.some(({ liked }) => liked);
  return { ...listed, data: known ? waiting.reduce(withLike, listed.data ?? []) : undefined };
}
