import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/panels/titles/backdrop';
import { LikeButton } from '@/panels/titles/like-button';
import { PosterCard } from '@/panels/titles/poster-card';
import { Shelf } from '@/panels/titles/shelf';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { BackButton } from '@/ui/back-button';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { colors, COLUMN, shadow, space } from '@/ui/tokens';
import { useLarge } from '@/ui/window-shape';
import type { Ending } from './use-ending';

const LEAST_HEIGHT = 480;

/** After a film or a last episode: like it, see it again, or go on to a similar title. */
export function EndScreen({ ending: { title, over, watch } }: { ending: Ending }): ReactNode {
  const { t } = useTranslation();
  const { gutter, heroHeight, posterWidth } = usePageLayout();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  // A phone on its side has one line for the name and the buttons.
  const oneLine = useWindowDimensions().height < LEAST_HEIGHT;
  const large = useLarge();
  const actions = (
    <Row wrap gap="sm">
      <Button
        icon={over ? RotateCcw : Play}
        label={t(over ? 'player.replay' : 'player.watchCredits')}
        onPress={watch}
      />
      <LikeButton title={title} />
    </Row>
  );
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: over ? colors.ground : shadow(0.85) }]}>
      <ScrollView contentContainerStyle={[styles.page, { paddingBottom }]}>
        {over && (
          <View style={[StyleSheet.absoluteFill, styles.dimmed]}>
            <Backdrop title={title} height={heroHeight} />
          </View>
        )}
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.top}>
          <Row gap="sm">
            <BackButton onPress={() => goBack(`/title/${title.id}`)} />
            {oneLine && (
              <Text variant="heading" numberOfLines={1} style={styles.name}>
                {title.name}
              </Text>
            )}
            {oneLine && actions}
          </Row>
        </SafeAreaView>
        {!oneLine && (
          <Column gap="md" style={{ maxWidth: COLUMN, marginHorizontal: gutter }}>
            <Text variant={large ? 'display' : 'title'} numberOfLines={2}>
              {title.name}
            </Text>
            {actions}
          </Column>
        )}
        <Shelf name={t('browse.similar')} items={title.similar} cardWidth={posterWidth}>
          {(similar) => <PosterCard replace title={similar} width={posterWidth} />}
        </Shelf>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md },
  name: { flex: 1 },
  dimmed: { opacity: 0.6 },
  top: { flexGrow: 1, padding: space.sm },
});
