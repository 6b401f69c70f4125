import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { joinFacts } from '@/strings/format';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import { useUploads } from './upload-queue';

/** Keeps the uploads in sight on any screen. `edges` are those of the window that it touches. */
export function UploadsSummary({ edges = [] }: { edges?: Edge[] }): ReactNode {
  const { t } = useTranslation();
  const lines = useWide() ? 3 : 1;
  const uploads = useUploads();
  const shown = uploads.find(({ state }) => state === 'sending') ?? uploads[0];
  if (!shown) return null;
  const { file, state, sent } = shown;
  const waiting = uploads.filter((upload) => upload.state === 'waiting').length;
  const stopped = uploads.length - waiting - 1;
  return (
    <SafeAreaView edges={edges} style={styles.summary}>
      <Text
        variant="caption"
        color={state === 'failed' ? 'danger' : 'muted'}
        numberOfLines={lines}
        maxFontSizeMultiplier={1.5}
      >
        {joinFacts(
          t(`uploads.${state}`, { percent: Math.floor(sent * 100) }),
          waiting > 0 && t('uploads.moreWaiting', { count: waiting }),
          stopped > 0 && t('uploads.moreStopped', { count: stopped }),
          file.name,
        )}
      </Text>
      <ProgressBar value={sent} label={file.name} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.frame,
  },
});
