import type { VideoSlot } from '@movietv/domain/catalog/episodes-api';
import { videosApi } from '@movietv/domain/media/videos-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { describeVideo, EncodingStatus, isWorthRetrying } from '@/panels/uploads/encoding';
import { useUpload } from '@/panels/uploads/upload-queue';
import { describeUpload, UploadStatus } from '@/panels/uploads/upload-status';
import { chooseFiles } from '@/panels/uploads/choose-files';
import type { PickedFile } from '@/platform/picked-file';
import { joinFacts } from '@/strings/format';
import { Button } from '@/ui/button';
import { MediaRow } from '@/ui/media-row';
import { Failure } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/use-wide';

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
  const wide = useWide();
  const upload = useUpload(slot.id);
  const retry = useAction(videosApi.retry);
  const newest = slot.pendingVideo ?? slot.video;
  const failure = newest?.failure;
  const leftOut = newest?.leftOutSubtitles.join(', ');
  const choose = (): void => void chooseFiles().then(([file]) => file && onFile(file));

  function describe(): string {
    if (upload) return describeUpload(upload);
    if (!newest) return t('catalog.noVideo');
    const names = (slot.video ?? newest).subtitleTracks.map(({ name }) => name).join(', ');
    return joinFacts(
      describeVideo(newest),
      !!slot.video && !!slot.pendingVideo && t('catalog.oldVideoPlays'),
      !failure && joinFacts(names && t('catalog.subtitlesIn', { names }), fact),
    );
  }

  const status = !upload && newest && <EncodingStatus video={newest} />;
  const done = upload?.sent ?? (newest?.status === 'encoding' ? newest.progress : undefined);
  const buttons = upload ? (
    <UploadStatus upload={upload} />
  ) : (
    (replaceable || failure || !newest) && (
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
    )
  );

  return (
    <Column role="group" aria-label={title} style={styles.flush}>
      <MediaRow
        imageUrl={newest?.stillUrl ?? slot.video?.stillUrl ?? null}
        title={title}
        progress={done === undefined ? undefined : { value: done, label: title }}
        onPress={onPress ?? choose}
        trailing={
          wide && (
            <Row gap="md">
              {status}
              {buttons}
            </Row>
          )
        }
      >
        <Text variant="caption" color="muted">
          {describe()}
        </Text>
        {!upload && !!leftOut && (
          <Text variant="caption" color="accent">
            {t('catalog.subtitlesLeftOut', { names: leftOut })}
          </Text>
        )}
        {!wide && status}
      </MediaRow>
      <Column gap="sm" style={styles.under}>
        {!wide && buttons && (
          <Row wrap gap="sm" style={styles.atEnd}>
            {buttons}
          </Row>
        )}
        <Failure error={retry.error} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -space.lg },
  under: { paddingHorizontal: space.lg },
  atEnd: { justifyContent: 'flex-end' },
});
