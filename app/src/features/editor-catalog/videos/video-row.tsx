import type { VideoSlot } from '@movietv/domain/catalog/episodes-api';
import { videosApi } from '@movietv/domain/media/videos-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/data/actions';
import { StatusRow } from '@/panels/editor/status-row';
import { chooseFiles } from '@/panels/uploads/choose-files';
import { describeVideo, EncodingStatus, isWorthRetrying } from '@/panels/uploads/encoding';
import { useUpload } from '@/panels/uploads/upload-queue';
import { describeUpload, UploadButtons, UploadStatus } from '@/panels/uploads/upload-status';
import type { PickedFile } from '@/platform/picked-file';
import { joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface Props {
  title: string;
  /** Its `id` is the slot of its upload. */
  slot: VideoSlot & { id: string };
  /** Follows the video's own facts. */
  fact?: string | false;
  /** Offers Replace for a sound video too. */
  replaceable?: boolean;
  /** By default, pressing the row chooses a file. */
  onPress?: () => void;
  onFile: (file: PickedFile) => void;
  /** More buttons. */
  children?: ReactNode;
}

/** A video at any stage: missing, uploading, encoding, failed or ready. */
export function VideoRow({ title, slot, fact, replaceable, onPress, onFile, children }: Props): ReactNode {
  const { t } = useTranslation();
  const upload = useUpload(slot.id);
  const retry = useAction(videosApi.retry);
  const newest = slot.pendingVideo ?? slot.video;
  const failure = newest?.failure;
  const leftOut = newest?.leftOutSubtitles.join(', ');
  const choose = (): void => void chooseFiles().then(([file]) => file && onFile(file));
  const stopped = upload?.state === 'failed';

  function describe(): string {
    if (upload) return describeUpload(upload);
    if (!newest) return t('catalog.noVideo');
    const names = (slot.video ?? newest).subtitleTracks.map(({ name }) => name).join(', ');
    return joinFacts(
      describeVideo(newest),
      !failure && joinFacts(names && t('catalog.subtitlesIn', { names }), fact),
    );
  }

  const done = upload?.sent ?? (newest?.status === 'encoding' ? newest.progress : undefined);
  const uploadButtons = upload && <UploadButtons upload={upload} />;
  const videoButtons = (replaceable || failure || !newest) && (
    <>
      {newest && isWorthRetrying(newest) && (
        <Button
          label={t('common.retry')}
          busy={retry.isPending}
          onPress={() => retry.mutate({ params: { key: newest.key } })}
        />
      )}
      <Button label={t(newest ? 'catalog.replace' : 'catalog.chooseVideo')} onPress={choose} />
      {children}
    </>
  );

  return (
    <View style={styles.flush}>
      <StatusRow
        imageUrl={newest?.stillUrl ?? slot.video?.stillUrl ?? null}
        title={title}
        {...((upload ? stopped : failure) ? { problem: describe() } : { detail: describe() })}
        progress={done === undefined ? undefined : { value: done, label: title }}
        status={upload ? <UploadStatus upload={upload} /> : newest && <EncodingStatus video={newest} />}
        buttons={upload ? stopped && uploadButtons : videoButtons}
        trailing={!stopped && uploadButtons}
        error={retry.error}
        onPress={onPress ?? choose}
      >
        {slot.video && slot.pendingVideo && (
          <Text variant="caption" color="muted">
            {t('catalog.oldVideoPlays')}
          </Text>
        )}
        {!upload && !!leftOut && (
          <Text variant="caption" color="accent">
            {t('catalog.subtitlesLeftOut', { names: leftOut })}
          </Text>
        )}
      </StatusRow>
    </View>
  );
}

const styles = StyleSheet.create({ flush: { marginHorizontal: -space.lg } });
