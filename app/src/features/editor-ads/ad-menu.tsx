import { adsApi, type Ad } from '@movietv/domain/ads/api';
import { adName } from '@movietv/domain/ads/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { ItemMenu } from '@/ui/sheets/item-menu';

export function AdMenu({ ad, onClose }: { ad: Ad; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const renaming = useAction(adsApi.update, onClose);
  const deleting = useAction(adsApi.remove, onClose);
  return (
    <ItemMenu
      item={ad}
      nameSchema={adName}
      deleteMessage={t('ads.deleteMessage')}
      renaming={renaming}
      deleting={deleting}
      onClose={onClose}
    />
  );
}
