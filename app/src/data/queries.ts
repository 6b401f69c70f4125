import type { Answer, Endpoint, Input } from '@movietv/domain/endpoint';
import type { Page } from '@movietv/domain/values';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { call } from './call';

/** Without `input`, it matches every cached answer of the endpoint. */
export const keyOf = <E extends Endpoint>(endpoint: E, input?: Input<E>): QueryKey => [
  endpoint.path,
  input ?? {},
];

const get = <Data>(endpoint: Endpoint, request: object): Promise<Data> =>
  call(endpoint, request) as Promise<Data>;

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

/** A screen that is out of sight asks for nothing, and catches up when it is seen again. */
export function useEndpoint<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options?: Options<Answer<E>>,
): UseQueryResult<Answer<E>> {
  return useQuery({
    queryKey: keyOf(endpoint, input),
    queryFn: ({ signal }) => get<Answer<E>>(endpoint, { ...input, signal }),
    subscribed: useIsFocused(),
    ...options,
  });
}

type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never;

const allItems = <Item>({ pages }: InfiniteData<Page<Item>>): Item[] => pages.flatMap((page) => page.items);

/** The items so far of an endpoint that answers `pageOf(item)` to a `cursor` in its query. */
export function usePages<E extends Endpoint>(
  endpoint: E,
  input: Input<E> & { query: object },
  { refetchInterval, keepPrevious }: { refetchInterval?: number; keepPrevious?: boolean } = {},
): UseInfiniteQueryResult<ItemOf<E>[]> {
  return useInfiniteQuery({
    queryKey: keyOf<E>(endpoint, input),
    queryFn: ({ pageParam: cursor, signal }) =>
      get<Page<ItemOf<E>>>(endpoint, { ...input, query: { ...input.query, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: allItems,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    refetchInterval,
  });
}
