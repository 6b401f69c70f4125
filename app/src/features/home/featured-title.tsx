import type { TitleSummary } from '@movietv/domain/browse/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Backdrop, WordsShade } from '@/panels/titles/backdrop';
import { LikeButton } from '@/panels/titles/like-button';
import { PlayButton } from '@/panels/titles/play-button';
import { TitleHeading } from '@/panels/titles/title-heading';
import { openTitle } from '@/panels/titles/title-links';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { Column, Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useShort } from '@/ui/window-shape';

/** A tap anywhere but on its buttons opens Title detail. */
export function FeaturedTitle({ title }: { title: TitleSummary }): ReactNode {
  const { t } = useTranslation();
  const { gutter, barBottom, heroHeight, sideways } = usePageLayout();
  const short = useShort();
  return (
    <View style={[styles.hero, { minHeight: heroHeight, paddingTop: barBottom, paddingHorizontal: gutter }]}>
      <Touchable
        aria-label={t('browse.details')}
        style={StyleSheet.absoluteFill}
        onPress={() => openTitle(title)}
      >
        <Backdrop title={title} height={heroHeight} />
      </Touchable>
      <Column gap="lg" style={styles.front}>
        <WordsShade />
        <Column gap="sm" style={[styles.column, styles.words]}>
          <TitleHeading title={title} durationSec={title.upNext?.durationSec} lines={2} />
          {sideways && !short && !!title.synopsis && <Text numberOfLines={3}>{title.synopsis}</Text>}
        </Column>
        <Row gap="sm" wrap style={[styles.column, sideways && styles.lifted]}>
          <View style={styles.main}>
            <PlayButton title={title} />
          </View>
          <Words least={112}>
            <LikeButton title={title} />
          </Words>
        </Row>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { justifyContent: 'flex-end' },
  front: { pointerEvents: 'box-none' },
  column: { maxWidth: 460 },
  words: { pointerEvents: 'none' },
  lifted: { marginBottom: space.xl },
  main: { flexGrow: 3, maxWidth: '100%' },
});
