import { titlesApi, type EditedTitle } from '@movietv/domain/catalog/titles-api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { DeleteButton } from '@/panels/editor/delete-button';
import { VideoPreview } from '@/panels/editor/video-preview';
import { DropZone } from '@/panels/uploads/drop-zone';
import { startUpload, useUpload } from '@/panels/uploads/upload-queue';
import type { PickedFile } from '@/platform/picked-file';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheets/sheet';
import { replacing } from '../videos/replacing';
import { VideoRow } from '../videos/video-row';

export function TrailerSection({ title: { id, trailer } }: { title: EditedTitle }): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload(id);
  const send = (file: PickedFile): void =>
    startUpload(
      id,
      file,
      replacing(trailer, (body) => call(titlesApi.setTrailer, { params: { id }, body })),
    );
  const newest = trailer.pendingVideo ?? trailer.video;
  const [previewing, setPreviewing] = useState(false);
  return (
    <Section title={t('catalog.trailer')}>
      {upload || newest ? (
        <VideoRow
          replaceable
          title={t('catalog.trailer')}
          slot={{ id, ...trailer }}
          onPress={trailer.video ? () => setPreviewing(true) : undefined}
          onFile={send}
        >
          {newest && (
            <DeleteButton
              iconOnly
              label={t('catalog.deleteNamed', { name: newest.fileName })}
              onDelete={() => call(titlesApi.removeTrailer, { params: { id, key: newest.key } })}
            />
          )}
        </VideoRow>
      ) : (
        <DropZone
          label={t('catalog.chooseTrailer')}
          dropLabel={t('catalog.dropTrailer')}
          onFiles={([file]) => send(file)}
        />
      )}
      {previewing && trailer.video && (
        <Sheet title={t('catalog.trailer')} onClose={() => setPreviewing(false)}>
          <VideoPreview videoKey={trailer.video.key} />
        </Sheet>
      )}
    </Section>
  );
}
