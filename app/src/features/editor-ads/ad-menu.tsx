import { adsApi, type Ad } from '@movietv/domain/ads/api';
import { adName } from '@movietv/domain/ads/rules';
import { theirsOf } from '@movietv/domain/edits';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { VideoPreview } from '@/panels/editor/video-preview';
import { ListRow } from '@/ui/list-row';
import { ItemMenu } from '@/ui/sheets/item-menu';

export function AdMenu({ ad, onClose }: { ad: Ad; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renaming = useAction(adsApi.update, onClose);
  const was = { name: ad.name, ...theirsOf(renaming.error) };
  const deleting = useAction(adsApi.remove, onClose);
  const [previewing, setPreviewing] = useState(false);
  return (
    <ItemMenu
      item={{ id: ad.id, ...was }}
      nameSchema={adName}
      deleteMessage={t('ads.deleteMessage')}
      renaming={{
        ...renaming,
        mutate: ({ params, body }) => renaming.mutate({ params, body: { ...body, was } }),
      }}
      deleting={deleting}
      onClose={onClose}
    >
      {ad.video.status === 'ready' && !previewing && (
        <ListRow icon={Play} label={t('editor.preview')} onPress={() => setPreviewing(true)} />
      )}
      {previewing && <VideoPreview videoKey={ad.video.key} />}
    </ItemMenu>
  );
}
