import { useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useOnline } from '@/platform/network';
import { colors } from '../tokens';
import { RefreshControl } from './refresh-control';

/** A scroll view on Android and the web hands in its style and itself, to be wrapped. */
interface Props extends Pick<ViewProps, 'style' | 'children'> {
  /** How far from the top the spinner shows. */
  offset: number;
  onRefresh: () => Promise<unknown>;
}

/** A scroll view's `refreshControl`. It spins for a pull only, and never while waiting to be online. */
export function PullToRefresh({ offset, onRefresh, ...wrapped }: Props): ReactNode {
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);
  function refresh(): void {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  }
  return (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={refresh}
      progressViewOffset={offset}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...wrapped}
    />
  );
}
