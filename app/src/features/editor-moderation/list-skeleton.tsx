import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { space } from '@/ui/tokens';

export function ListSkeleton({ rowHeight }: { rowHeight: number }): ReactNode {
  return (
    <Skeleton style={styles.list}>
      <Bone height={rowHeight} />
      <Bone height={rowHeight} />
      <Bone height={rowHeight} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, padding: space.lg } });
