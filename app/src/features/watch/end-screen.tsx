import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/panels/titles/backdrop';
import { LikeButton } from '@/panels/titles/like-button';
import { PosterCard } from '@/panels/titles/poster-card';
import { Shelf } from '@/panels/titles/shelf';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { TopBar } from '@/player/controls/top-bar';
import { useUpright } from '@/player/stage';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Row } from '@/ui/stack';
import { colors, shadow, space } from '@/ui/tokens';
import type { Ending } from './use-ending';

/** After a film or a last episode: like it, see it again, or go on to a similar title. */
export function EndScreen({ ending: { title, over, watch } }: { ending: Ending }): ReactNode {
  const { t } = useTranslation();
  const { gutter, heroHeight, posterWidth } = usePageLayout();
  const paddingBottom = useSafeAreaInsets().bottom + space.lg;
  const upright = useUpright();
  const actions = (
    <Row wrap gap="sm" style={{ paddingHorizontal: upright ? gutter : space.sm }}>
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
        {over && <Backdrop title={title} height={heroHeight} />}
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.top}>
          <TopBar title={title.name} onBack={() => goBack(`/title/${title.id}`)}>
            {!upright && actions}
          </TopBar>
        </SafeAreaView>
        {upright && actions}
        <Shelf name={t('browse.similar')} items={title.similar} cardWidth={posterWidth}>
          {(similar) => <PosterCard replace title={similar} width={posterWidth} />}
        </Shelf>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md },
  top: { flexGrow: 1, padding: space.sm },
});
