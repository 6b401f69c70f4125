import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinFacts } from '@/strings/format';
import { ProgressBar } from '@/ui/progress-bar';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useUploads } from './upload-queue';

/** Keeps the uploads in sight on any screen. */
export function UploadsSummary(): ReactNode {
  const { t } = useTranslation();
  const uploads = useUploads();
  const shown = uploads.find(({ state }) => state === 'sending') ?? uploads[0];
  if (!shown) return null;
  const { file, state, sent } = shown;
  return (
    <Column gap="xs" style={styles.summary}>
      <Text variant="caption" color={state === 'failed' ? 'danger' : 'muted'} numberOfLines={2}>
        {joinFacts(
          t(`uploads.${state}`, { percent: Math.floor(sent * 100) }),
          uploads.length > 1 && t('uploads.moreWaiting', { count: uploads.length - 1 }),
          file.name,
        )}
      </Text>
      <ProgressBar value={sent} label={file.name} />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { padding: space.sm } });
