import { browseApi } from '@movietv/domain/browse/api';
import { clipsApi } from '@movietv/domain/clips/api';
import { isApiError } from '@movietv/domain/errors';
import { libraryApi } from '@movietv/domain/library/api';
import { liveApi } from '@movietv/domain/live/api';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

/** What opens from the device, before the network answers or without it. Room goes to them in this order. */
const KEPT = [
  browseApi.home,
  liveApi.channels,
  libraryApi.liked,
  libraryApi.purchased,
  libraryApi.watched,
  clipsApi.list,
  browseApi.title,
];

/** All of it is read before Home is drawn, and Android cannot read back a value over 2 MB. */
export const MAX_KEPT_CHARACTERS = 500_000;

export const keptAnswers = z.array(
  z.object({ queryKey: z.array(z.unknown()).readonly(), answer: z.unknown(), updatedAt: z.number() }),
);
type KeptAnswers = z.output<typeof keptAnswers>;

const rankOf = ({ queryKey }: Pick<Query, 'queryKey'>): number =>
  KEPT.findIndex(({ path }) => path === queryKey[0]);

const isPaged = (query: Pick<Query, 'queryKey'>): boolean => 'query' in (KEPT[rankOf(query)] ?? {});

export const isKept = (query: Pick<Query, 'queryKey'>): boolean => rankOf(query) >= 0;

/** The answers worth keeping, as far as there is room: of a list its first page, of the titles the latest opened. */
export function collectAnswers(client: QueryClient): KeptAnswers {
  let room = MAX_KEPT_CHARACTERS;
  return client
    .getQueryCache()
    .findAll({ predicate: isKept })
    .filter(({ state }) => state.data !== undefined && !isApiError(state.error, 'not_found'))
    .sort((a, b) => rankOf(a) - rankOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query) => {
      const { data, dataUpdatedAt: updatedAt } = query.state;
      const answer = isPaged(query) ? (data as InfiniteData<unknown>).pages[0] : data;
      const kept = { queryKey: query.queryKey, answer, updatedAt };
      const { length } = JSON.stringify([kept]);
      if (length > room) return [];
      room -= length;
      return [kept];
    });
}

/** An answer that no longer fits its endpoint's declaration, as after an update of the app, is left out. */
export function restoreAnswers(client: QueryClient, answers: KeptAnswers): void {
  for (const kept of answers) {
    const { queryKey, answer, updatedAt } = kept;
    if (client.getQueryData(queryKey) || !KEPT[rankOf(kept)]?.output.safeParse(answer).success) continue;
    client.setQueryData(queryKey, isPaged(kept) ? { pages: [answer], pageParams: [undefined] } : answer, {
      updatedAt,
    });
  }
}
