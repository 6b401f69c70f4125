import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MediaRow } from '@/ui/media-row';
import { Failure } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useRoomy } from '@/ui/window-shape';

interface Props extends Omit<ComponentProps<typeof MediaRow>, 'title'> {
  title: string;
  status: ReactNode;
  /** Why its video failed. */
  problem?: string | false;
  /** Why one of its buttons failed. */
  error?: unknown;
  buttons?: ReactNode;
}

/** A row of an editor's list. On a phone its problem and its buttons get the whole width under it. */
export function StatusRow({ status, problem, error, buttons, trailing, children, ...row }: Props): ReactNode {
  const roomy = useRoomy();
  const reason = !!problem && <Text variant="caption">{problem}</Text>;
  return (
    <Column role="group" aria-label={row.title}>
      <MediaRow
        {...row}
        trailing={
          roomy ? (
            <Row gap="md">
              {status}
              {buttons}
              {trailing}
            </Row>
          ) : (
            trailing
          )
        }
      >
        {roomy && reason}
        {children}
        {!roomy && status}
      </MediaRow>
      {!roomy && !!(reason || buttons) && (
        <Column gap="sm" style={[styles.under, styles.apart]}>
          {reason}
          {!!buttons && (
            <Row wrap gap="sm">
              {buttons}
            </Row>
          )}
        </Column>
      )}
      <Column style={styles.under}>
        <Failure error={error} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  under: { paddingHorizontal: space.lg },
  apart: { paddingTop: 2, paddingBottom: space.md },
});
