import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { POSTER } from '@/ui/artwork';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Column, Row } from '@/ui/stack';
import { colors, COLUMN, space, TOUCH } from '@/ui/tokens';
import { usePageLayout } from './use-page-layout';

const POSTERS = 12;

/** A hero's name and buttons, and the shelf under them. */
export function HeroSkeleton(): ReactNode {
  const { gutter, gap, heroHeight, posterWidth } = usePageLayout();
  return (
    <Skeleton style={{ gap: space.xl, paddingLeft: gutter }}>
      <LinearGradient
        colors={[colors.raised, colors.ground]}
        style={[StyleSheet.absoluteFill, { height: heroHeight }]}
      />
      <Column
        gap="md"
        style={{ height: heroHeight, maxWidth: COLUMN, justifyContent: 'flex-end', paddingRight: gutter }}
      >
        <Bone width="60%" height={space.xxl} />
        <Bone width="40%" />
        <Bone height={TOUCH} />
      </Column>
      <Bone width={posterWidth} height={space.lg} />
      <Row style={{ gap }}>
        {Array.from({ length: POSTERS }, (_, index) => (
          <Bone key={index} width={posterWidth} aspectRatio={POSTER} />
        ))}
      </Row>
    </Skeleton>
  );
}
