import { adsApi, type Ad } from '@movietv/domain/ads/api';
import { videosApi } from '@movietv/domain/media/videos-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { StatusRow } from '@/panels/editor/status-row';
import { describeVideo, EncodingStatus, isWorthRetrying } from '@/panels/uploads/encoding';
import { joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { Switch } from '@/ui/list-row';
import { ItemMenuButton } from '@/ui/sheets/item-menu';
import { useRoomy } from '@/ui/window-shape';

export function AdRow({ ad, onMenu }: { ad: Ad; onMenu: () => void }): ReactNode {
  const { t } = useTranslation();
  const { id, name, enabled, plays, video } = ad;
  const update = useAction(adsApi.update);
  const retry = useAction(videosApi.retry);
  const ready = video.status === 'ready';
  const roomy = useRoomy();
  const facts = joinFacts(describeVideo(video), ready && t('ads.plays', { count: plays }));
  return (
    <StatusRow
      imageUrl={video.stillUrl}
      title={name}
      {...(video.failure ? { problem: facts } : { detail: facts })}
      status={!ready && <EncodingStatus video={video} />}
      buttons={
        isWorthRetrying(video) && (
          <Button
            label={t('common.retry')}
            busy={retry.isPending}
            onPress={() => retry.mutate({ params: { key: video.key } })}
          />
        )
      }
      trailing={
        <>
          {ready && (
            <Switch
              label={t('ads.running', { name })}
              on={enabled}
              onToggle={(on) => update.mutate({ params: { id }, body: { enabled: on, was: { enabled } } })}
            />
          )}
          {(roomy || !ready) && <ItemMenuButton name={name} onPress={onMenu} />}
        </>
      }
      error={update.error ?? retry.error}
      onPress={onMenu}
    />
  );
}
