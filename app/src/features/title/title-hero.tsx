import type { TitleSummary } from '@movietv/domain/browse/api';
import type { TitleCard } from '@movietv/domain/library/title-card';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Backdrop, backdropOf, WordsShade } from '@/panels/titles/backdrop';
import { LikeButton } from '@/panels/titles/like-button';
import { Poster } from '@/panels/titles/poster';
import { TitleHeading } from '@/panels/titles/title-heading';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { useFontScale } from '@/ui/font-scale';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Column, Row } from '@/ui/stack';
import { COLUMN, TOUCH } from '@/ui/tokens';
import { Synopsis } from './synopsis';
import { TitleActions } from './title-actions';

interface Props {
  card: TitleCard;
  /** Missing until the server has answered. Without it the title can still be liked. */
  title?: TitleSummary;
  loading: boolean;
}

export function TitleHero({ card, title, loading }: Props): ReactNode {
  const { gutter, barBottom, heroHeight, posterWidth, sideways } = usePageLayout();
  const nameBottom = Math.round(heroHeight * (sideways ? 0.55 : 0.8));
  const largeText = useFontScale() > 1.3;
  const showsPoster = !largeText && card.posterUrl !== null && card.posterUrl !== backdropOf(card, sideways);
  return (
    <View style={{ paddingHorizontal: gutter, minHeight: sideways ? heroHeight : 0 }}>
      <Backdrop title={card} height={sideways ? heroHeight : nameBottom} />
      <Column gap="lg" style={[styles.column, sideways && styles.beside]}>
        <View style={[styles.onPicture, { minHeight: nameBottom, paddingTop: barBottom }]}>
          <Row gap="lg" style={styles.name}>
            <WordsShade />
            {showsPoster && <Poster title={card} width={Math.round(posterWidth * 0.7)} />}
            <TitleHeading title={card} durationSec={title?.upNext?.durationSec} />
          </Row>
        </View>
        {loading && (
          <Skeleton>
            <Bone height={TOUCH} />
            <Bone height={TOUCH} />
            <Bone width="80%" />
          </Skeleton>
        )}
        {title ? <TitleActions title={title} /> : !loading && <LikeButton title={card} />}
        {title && <Synopsis text={title.synopsis} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: COLUMN },
  beside: { width: '43%', minWidth: 340 },
  onPicture: { justifyContent: 'flex-end' },
  name: { alignItems: 'flex-end' },
});
