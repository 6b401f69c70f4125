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
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => unknown;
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
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const loadMore = (): unknown => hasNextPage && !isFetchingNextPage && fetchNextPage();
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

const styles = StyleSheet.create({ footer: { alignItems: 'center', padding: space.lg } });
