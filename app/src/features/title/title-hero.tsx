import type { TitleDetail } from '@movietv/domain/browse/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop, backdropOf } from '@/panels/titles/backdrop';
import { Poster } from '@/panels/titles/poster';
import { TitleHeading } from '@/panels/titles/title-heading';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { Column, Row } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { Synopsis } from './synopsis';
import { TitleActions } from './title-actions';

const SMALL_POSTER = 76;

export function TitleHero({ title }: { title: TitleDetail }): ReactNode {
  return usePageLayout().sideways ? <SidewaysHero title={title} /> : <UprightHero title={title} />;
}

function UprightHero({ title }: { title: TitleDetail }): ReactNode {
  const { gutter, barBottom, heroHeight } = usePageLayout();
  const height = Math.round(heroHeight * 0.8);
  const showsPoster = title.posterUrl !== null && title.posterUrl !== backdropOf(title, false);
  return (
    <Column gap="lg" style={{ paddingHorizontal: gutter }}>
      <Backdrop title={title} height={height} />
      <Row gap="md" style={[styles.low, { minHeight: height, paddingTop: barBottom }]}>
        {showsPoster && <Poster title={title} width={SMALL_POSTER} />}
        <TitleHeading title={title} />
      </Row>
      <TitleActions title={title} />
      <Synopsis text={title.synopsis} />
    </Column>
  );
}

function SidewaysHero({ title }: { title: TitleDetail }): ReactNode {
  const { gutter, barBottom, heroHeight, posterWidth } = usePageLayout();
  return (
    <View
      style={[styles.sideways, { minHeight: heroHeight, paddingTop: barBottom, paddingHorizontal: gutter }]}
    >
      <Backdrop title={title} height={heroHeight} />
      <Row gap="xxl" style={styles.low}>
        <Poster title={title} width={posterWidth * 1.5} />
        <Column fill gap="lg" style={styles.column}>
          <TitleHeading title={title} />
          <Synopsis text={title.synopsis} />
          <TitleActions title={title} />
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  low: { alignItems: 'flex-end' },
  sideways: { justifyContent: 'flex-end', paddingBottom: space.sm },
  column: { maxWidth: 460 },
});
