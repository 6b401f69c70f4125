import type { ReactNode } from 'react';
import { ScrollBody } from '@/ui/screen';
import { Bone, Skeleton } from '@/ui/skeleton';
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
