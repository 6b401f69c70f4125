import { episodesApi, type MarkedEpisode } from '@movietv/domain/catalog/episodes-api';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { DeleteButton } from '@/panels/editor/delete-button';
import { cancelUpload } from '@/panels/uploads/upload-queue';
import { Row } from '@/ui/stack';

export function DeleteEpisode({ episode: { id, titleId } }: { episode: MarkedEpisode }): ReactNode {
  const { t } = useTranslation();

  async function remove(): Promise<void> {
    await call(episodesApi.remove, { params: { id } });
    cancelUpload(id);
    router.dismissTo(`/editor/titles/${titleId}`);
  }

  return (
    <Row>
      <DeleteButton
        label={t('catalog.deleteEpisode')}
        warning={t('catalog.deleteEpisodeWarning')}
        onDelete={remove}
      />
    </Row>
  );
}
