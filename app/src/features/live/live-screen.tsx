import { liveApi } from '@movietv/domain/live/api';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useEndpoint } from '@/data/queries';
import { ChannelCard } from '@/panels/channels/channel-card';
import { FOLLOW_GUIDE } from '@/panels/channels/guide-refresh';
import { ListScreen } from '@/panels/titles/list-screen';
import { usePageLayout } from '@/panels/titles/use-page-layout';
import { WIDESCREEN } from '@/ui/artwork';
import { EmptyState } from '@/ui/loading/empty-state';
import { Loaded } from '@/ui/loading/loaded';
import { PullToRefresh } from '@/ui/loading/pull-to-refresh';
import { Bone, Skeleton } from '@/ui/loading/skeleton';
import { Header, ScrollBody } from '@/ui/screen';
import { Column } from '@/ui/stack';
import { space } from '@/ui/tokens';

const CARD_WIDTH = 320;
const SKELETON_ROWS = 2;

export function LiveScreen(): ReactNode {
  const { t } = useTranslation();
  const channels = useEndpoint(liveApi.channels, {}, FOLLOW_GUIDE);
  const { gutter } = usePageLayout();
  const room = useWindowDimensions().width - 2 * gutter + space.lg;
  const columns = Math.max(1, Math.round(room / CARD_WIDTH));
  const width = Math.floor(room / columns) - space.lg;

  const skeleton = (
    <Skeleton style={styles.grid}>
      {Array.from({ length: columns * SKELETON_ROWS }, (_, index) => (
        <Column key={index} gap="sm">
          <Bone width={width} height={width / WIDESCREEN} />
          <Bone width="60%" />
          <Bone width="40%" />
        </Column>
      ))}
    </Skeleton>
  );

  return (
    <ListScreen>
      <Header back={false} title={t('tabs.live')} />
      <ScrollBody
        wide
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.body}
        refreshControl={<PullToRefresh offset={0} onRefresh={channels.refetch} />}
      >
        <Loaded query={channels} skeleton={skeleton}>
          {(cards) =>
            cards.length === 0 ? (
              <EmptyState icon={Tv} title={t('live.empty')} hint={t('live.emptyHint')} />
            ) : (
              <View style={styles.grid}>
                {cards.map((channel) => (
                  <ChannelCard key={channel.id} detailed channel={channel} width={width} />
                ))}
              </View>
            )
          }
        </Loaded>
      </ScrollBody>
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: space.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
});
