import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Failure } from '@/ui/notice';
import { ScrollBody } from '@/ui/screen';
import { space } from '@/ui/tokens';

/** What scrolls under a header's Save. A failed save brings it back to its top, where the reason stands. */
export function FormBody({ error, children }: { error: unknown; children: ReactNode }): ReactNode {
  const body = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (error) body.current?.scrollTo({ y: 0, animated: false });
  }, [error]);
  return (
    <ScrollBody wide ref={body} contentContainerStyle={{ paddingTop: space.sm }}>
      <Failure error={error} />
      {children}
    </ScrollBody>
  );
}
