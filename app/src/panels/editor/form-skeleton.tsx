import type { ReactNode } from 'react';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Row, Words } from '@/ui/stack';
import { space, TOUCH } from '@/ui/tokens';

/** A picture of this width and ratio, with fields beside it or, where they do not fit, under it. */
export function FormSkeleton({ width, ratio }: { width: number | `${number}%`; ratio: number }): ReactNode {
  return (
    <Skeleton style={{ padding: space.lg }}>
      <Row wrap gap="lg" style={{ alignItems: 'flex-start' }}>
        <Bone width={width} aspectRatio={ratio} />
        <Words gap="md">
          {[0, 1, 2].map((field) => (
            <Bone key={field} height={TOUCH} />
          ))}
        </Words>
      </Row>
      <Bone height={2 * TOUCH} />
    </Skeleton>
  );
}
