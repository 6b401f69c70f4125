import type { ReactNode } from 'react';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column role="region" aria-label={title} gap="sm">
      <Text variant="heading">{title}</Text>
      {children}
    </Column>
  );
}
