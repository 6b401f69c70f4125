import type { ReactNode } from 'react';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { ScrollBody } from '@/ui/screen';
import { radius } from '@/ui/tokens';

export function CardSkeleton(): ReactNode {
  return (
    <ScrollBody>
      <Skeleton>
        <Bone height={240} borderRadius={radius.xl} />
        <Bone width="90%" />
        <Bone width="60%" />
      </Skeleton>
    </ScrollBody>
  );
}
