import { adsApi, type Ad } from '@movietv/domain/ads/api';
import { videosApi } from '@movietv/domain/media/videos-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { describeVideo, EncodingStatus, isWorthRetrying } from '@/panels/uploads/encoding';
import { Button } from '@/ui/button';
import { Switch } from '@/ui/list-row';
import { MediaRow } from '@/ui/media-row';
import { Failure } from '@/ui/notice';
import { ItemMenuButton } from '@/ui/sheets/item-menu';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/use-wide';

export function AdRow({ ad, onMenu }: { ad: Ad; onMenu: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, name, enabled, plays, video } = ad;
  const update = useAction(adsApi.update);
  const retry = useAction(videosApi.retry);
  const ready = video.status === 'ready';
  const hasRoomForMenu = useWide() || !ready;
  return (
    <Column role="group" aria-label={name}>
      <MediaRow
        imageUrl={video.stillUrl}
        title={name}
        onPress={onMenu}
        trailing={
          <>
            {ready && (
              <Switch
                label={t('ads.running', { name })}
                on={enabled}
                onToggle={(on) => update.mutate({ params: { id }, body: { enabled: on, was: { enabled } } })}
              />
            )}
            {hasRoomForMenu && <ItemMenuButton name={name} onPress={onMenu} />}
          </>
        }
      >
        <Text variant="caption" color="muted">
          {describeVideo(video)}
        </Text>
        {ready ? (
          <Text variant="label">{t('ads.plays', { count: plays })}</Text>
        ) : (
          <EncodingStatus video={video} />
        )}
      </MediaRow>
      <Column gap="sm" style={styles.under}>
        {isWorthRetrying(video) && (
          <Button
            label={t('common.retry')}
            busy={retry.isPending}
            style={styles.retry}
            onPress={() => retry.mutate({ params: { key: video.key } })}
          />
        )}
        <Failure error={update.error ?? retry.error} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  under: { paddingHorizontal: space.lg },
  retry: { alignSelf: 'flex-end' },
});
