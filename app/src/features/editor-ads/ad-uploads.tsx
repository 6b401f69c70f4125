import { adsApi } from '@movietv/domain/ads/api';
import { MAX_AD_SEC } from '@movietv/domain/ads/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { call } from '@/data/call';
import { DropZone } from '@/panels/uploads/drop-zone';
import { startUpload, useUploads } from '@/panels/uploads/upload-queue';
import { describeUpload, UploadButtons, UploadStatus } from '@/panels/uploads/upload-status';
import type { PickedFile } from '@/platform/picked-file';
import { Column, Row, Words } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const SLOT_PREFIX = 'ad/';

function uploadAd(file: PickedFile): void {
  const name = file.name.replace(/(\S)\s*\.\w+$/, '$1');
  startUpload(SLOT_PREFIX + file.name, file, (uploadId) => call(adsApi.create, { body: { name, uploadId } }));
}

export function AdUploads(): ReactNode {
  const { t } = useTranslation();
  const uploads = useUploads().filter(({ slot }) => slot.startsWith(SLOT_PREFIX));
  return (
    <Column gap="sm" style={styles.uploads}>
      <DropZone
        multiple
        label={t('ads.choose', { limit: MAX_AD_SEC })}
        dropLabel={t('ads.drop', { limit: MAX_AD_SEC })}
        onFiles={(files) => files.forEach(uploadAd)}
      />
      {uploads.map((upload) => (
        <Row key={upload.slot} wrap gap="sm">
          <Words>
            <Text>{describeUpload(upload)}</Text>
            <UploadStatus upload={upload} />
          </Words>
          <UploadButtons upload={upload} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  uploads: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
