import { titlesApi, type EditedTitle } from '@movietv/domain/catalog/titles-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { DeleteButton } from '@/panels/editor/delete-button';
import { cancelUpload } from '@/panels/uploads/upload-queue';
import { Row } from '@/ui/stack';
import { toast } from '@/ui/toast';

export function DeleteTitle({ title, onDeleted }: { title: EditedTitle; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { buyers, standing, episodes } = title;

  async function remove(): Promise<void> {
    const { withdrawn } = await call(titlesApi.remove, { params: { id: title.id } });
    toast(t(withdrawn ? 'catalog.titleWithdrawn' : 'catalog.titleDeleted'));
    if (withdrawn) return;
    for (const { id } of [title, ...episodes]) cancelUpload(id);
    onDeleted();
  }

  if (standing === 'withdrawn' && buyers > 0) return null;
  return (
    <Row>
      <DeleteButton
        label={t('catalog.deleteTitle')}
        warning={
          buyers > 0 ? t('catalog.withdrawWarning', { count: buyers }) : t('catalog.deleteTitleWarning')
        }
        confirmLabel={buyers > 0 ? t('catalog.withdraw') : undefined}
        onDelete={remove}
      />
    </Row>
  );
}
