import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TOUCH } from '@/ui/tokens';
import { usePageLayout } from './use-page-layout';

interface Props {
  name: string;
  hint?: string;
  /** Actions, at its end. */
  children?: ReactNode;
}

export function SectionHeading({ name, hint, children }: Props): ReactNode {
  const { gutter } = usePageLayout();
  return (
    <Row
      wrap
      style={{
        alignContent: 'center',
        justifyContent: 'space-between',
        minHeight: TOUCH,
        paddingHorizontal: gutter,
      }}
    >
      <Column style={{ flexShrink: 1 }}>
        <Text variant="heading">{name}</Text>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
