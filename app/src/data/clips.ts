import { clipsApi, type Clip } from '@movietv/domain/clips/api';
import type { Answer } from '@movietv/domain/endpoint';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { keyOf, usePages } from './queries';
import { queryClient } from './query-client';

const ALL = { query: {} };

/** The clips loaded so far, and how many the viewer has in all. */
export function useMyClips(): { clips: UseInfiniteQueryResult<Clip[]>; total: number } {
  const clips = usePages(clipsApi.list, ALL);
  const loaded = queryClient.getQueryData<InfiniteData<Answer<typeof clipsApi.list>>>(
    keyOf(clipsApi.list, ALL),
  );
  return { clips, total: loaded?.pages[0]?.total ?? 0 };
}
