import { channelEditorApi, type EditedChannel } from '@movietv/domain/live/editor-api';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { useEndpoint } from '@/data/queries';
import { DeleteButton } from '@/panels/editor/delete-button';
import { useFileAction } from '@/panels/uploads/file-action';
import { ImageSlot } from '@/panels/uploads/image-slot';
import { WIDESCREEN } from '@/ui/artwork';
import { Button } from '@/ui/button';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { goBack } from '@/ui/go-back';
import { Loaded } from '@/ui/loading/loaded';
import { MediaRowsSkeleton } from '@/ui/media-row';
import { Failure } from '@/ui/notice';
import { Header, Screen, ScrollBody } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/use-wide';
import { ChannelForm, useChannelForm } from './channel-form';
import { FeedSection } from './feed-section';
import { GuideSection } from './guide/guide-section';

const PICTURE_WIDTH = 240;

export function ChannelScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEndpoint(channelEditorApi.get, { params: { id } }, { gcTime: 0 });
  return (
    <Screen>
      {!query.data && <Header title={t('editor.channels')} />}
      <Loaded query={query} skeleton={<MediaRowsSkeleton />}>
        {(channel) => <ChannelEditor key={channel.id} channel={channel} />}
      </Loaded>
    </Screen>
  );
}

function ChannelEditor({ channel }: { channel: EditedChannel }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const params = { id: channel.id };
  const form = useChannelForm(channel);
  const update = useAction(channelEditorApi.update, () => toast(t('common.saved')));
  const picture = useFileAction(channelEditorApi.setPicture);
  const remove = useAction(channelEditorApi.remove, () => {
    toast(t('channels.deleted'));
    goBack('/editor/channels');
  });
  const save = form.handleSubmit((body) =>
    update.mutate({ params, body }, { onSuccess: () => form.reset(body) }),
  );

  return (
    <>
      <Header title={channel.name}>
        <Button look="primary" label={t('common.save')} busy={update.isPending} onPress={() => void save()} />
      </Header>
      <ScrollBody wide contentContainerStyle={[styles.body, wide && styles.sideBySide]}>
        <Column fill={wide} gap="md">
          <Failure error={update.error ?? picture.error} />
          <ImageSlot
            label={t('channels.picture')}
            url={channel.imageUrl}
            width={PICTURE_WIDTH}
            ratio={WIDESCREEN}
            busy={picture.isPending}
            onFiles={([file]) => picture.mutate({ params, file })}
          />
          <ChannelForm control={form.control} />
        </Column>
        <Column fill={wide} gap="xl">
          <FeedSection key={channel.streamUrl} channelId={channel.id} />
          <GuideSection channel={channel} />
          <Row>
            <DeleteButton
              label={t('channels.delete')}
              warning={t('channels.deleteWarning')}
              onDelete={() => remove.mutateAsync({ params })}
            />
          </Row>
        </Column>
      </ScrollBody>
      <UnsavedGuard unsaved={form.formState.isDirty && !remove.isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xl },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
});
