import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Screen } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { usePageLayout } from './use-page-layout';

/** A screen whose headers and rows, with their own padding, line up with Home's gutter. */
export function ListScreen({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = usePageLayout();
  const width = useWindowDimensions().width - 2 * (gutter - space.lg);
  return (
    <Screen>
      <Column fill style={{ width, alignSelf: 'center' }}>
        {children}
      </Column>
    </Screen>
  );
}
