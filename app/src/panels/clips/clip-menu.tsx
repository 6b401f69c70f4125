import { clipsApi, type Clip } from '@movietv/domain/clips/api';
import { clipName } from '@movietv/domain/clips/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { ItemMenu } from '@/ui/sheets/item-menu';

export function ClipMenu({ clip, onClose }: { clip: Clip; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renaming = useAction(clipsApi.rename, onClose);
  const deleting = useAction(clipsApi.remove, onClose);
  return (
    <ItemMenu
      item={clip}
      nameSchema={clipName}
      deleteMessage={t('clips.deleteMessage')}
      renaming={renaming}
      deleting={deleting}
      onClose={onClose}
    />
  );
}
