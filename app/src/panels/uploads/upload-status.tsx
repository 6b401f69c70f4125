import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/strings/describe-error';
import { joinFacts } from '@/strings/format';
import { Button, IconButton } from '@/ui/button';
import { Status } from '@/ui/status';
import { cancelUpload, retryUpload, type QueuedUpload } from './upload-queue';

interface Props {
  upload: QueuedUpload;
}

const COLORS = { waiting: 'muted', sending: 'accent', failed: 'danger' } as const;

/** The line under an upload's name: its file, and why it failed if it did. */
export const describeUpload = ({ file, state, error }: QueuedUpload): string =>
  joinFacts(file.name, state === 'failed' && describeError(error));

export function UploadStatus({ upload: { state, sent } }: Props): ReactNode {
  const { t } = useTranslation();
  return <Status color={COLORS[state]} label={t(`uploads.${state}`, { percent: Math.floor(sent * 100) })} />;
}

export function UploadButtons({ upload }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {upload.state === 'failed' && <Button label={t('common.retry')} onPress={() => retryUpload(upload)} />}
      <IconButton
        icon={X}
        color="muted"
        label={t('uploads.cancel', { name: upload.file.name })}
        onPress={() => cancelUpload(upload.slot)}
      />
    </>
  );
}
