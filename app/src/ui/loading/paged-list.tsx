import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../button';
import { space } from '../tokens';
import { Loaded, type Loadable } from './loaded';
import { Spinner } from './spinner';

export interface Pages<Item> extends Loadable<Item[]> {
  hasNextPage: boolean;
  isRefetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: Pages<Item>;
  skeleton: ReactNode;
  empty: ReactElement;
}

/** An endless list or grid, with all four states. */
export function PagedList<Item>({ query, skeleton, empty, ...list }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const marginBottom = useSafeAreaInsets().bottom;
  const { isFetchingNextPage, isFetchNextPageError } = query;
  const loadMore = (): void => void loadNextPage(query);
  const footer = (
    <View style={[styles.footer, { marginBottom }]}>
      {isFetchingNextPage ? (
        <Spinner />
      ) : (
        isFetchNextPageError && <Button label={t('common.retry')} onPress={loadMore} />
      )}
    </View>
  );
  return (
    <Loaded query={query} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <FlashList
            data={items}
            onEndReached={loadMore}
            keyboardShouldPersistTaps="handled"
            // Otherwise a new first item would appear above the top of the list, out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={footer}
            {...list}
          />
        )
      }
    </Loaded>
  );
}

/** Left alone, it would cancel a refresh that is under way, and the pages in sight would stay stale. */
async function loadNextPage({ hasNextPage, isRefetching, fetchNextPage }: Pages<unknown>): Promise<void> {
  if (!hasNextPage) return;
  // During a refresh, this only waits for it.
  if (isRefetching) await fetchNextPage({ cancelRefetch: false });
  await fetchNextPage({ cancelRefetch: false });
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: space.lg } });
