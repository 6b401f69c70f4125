import { channelEditorApi, type EditedChannel } from '@movietv/domain/live/editor-api';
import { channelFields } from '@movietv/domain/live/rules';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '@/data/actions';
import { call } from '@/data/call';
import { Clashes } from '@/panels/editor/clashes';
import { DeleteButton } from '@/panels/editor/delete-button';
import { FormBody } from '@/panels/editor/form-body';
import { SaveButton } from '@/panels/editor/header-buttons';
import { PictureField, usePicture } from '@/panels/editor/picture-field';
import { useEditForm } from '@/panels/editor/use-edit-form';
import { WIDESCREEN } from '@/ui/artwork';
import { UnsavedGuard } from '@/ui/forms/unsaved-guard';
import { goBack } from '@/ui/go-back';
import { Failure } from '@/ui/notice';
import { Header } from '@/ui/screen';
import { Column, Row } from '@/ui/stack';
import { toast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { useWide } from '@/ui/window-shape';
import { ChannelForm } from './channel-form';
import { FeedSection } from './feed-section';
import { GuideSection } from './guide/guide-section';
import { useGuideImport } from './guide/use-guide-import';

const PICTURE_WIDTH = 240;

export function ChannelEditor({ channel }: { channel: EditedChannel }): ReactNode {
  const { t } = useTranslation();
  const wide = useWide();
  const { id, fields } = channel;
  const params = { id };
  const editing = useEditForm(channelFields, fields, (body) =>
    call(channelEditorApi.update, { params, body }),
  );
  const { control } = editing.form;
  const picture = usePicture(useController({ control, name: 'imageKey' }).field);
  const guide = useGuideImport(channel);
  const remove = useAction(channelEditorApi.remove, () => {
    toast(t('channels.deleted'));
    goBack('/editor/channels');
  });

  function save(): void {
    editing.save();
    if (guide.unsaved) guide.link();
  }

  return (
    <>
      <Header parent="/editor/channels" back={!wide} title={fields.name}>
        <SaveButton busy={editing.saving || picture.busy} onPress={save} />
      </Header>
      <FormBody error={editing.error}>
        <Column gap="xl" style={wide && styles.sideBySide}>
          <Column fill={wide} gap="md">
            <Clashes
              {...editing}
              labels={{
                name: t('channels.name'),
                streamUrl: t('channels.streamUrl'),
                chatRoom: t('channels.chatRoom'),
                imageKey: t('channels.picture'),
              }}
              inWords={{ imageKey: () => t('editor.anotherPicture') }}
            />
            <Failure error={picture.error} />
            <PictureField
              picture={picture}
              label={t('channels.choosePicture')}
              width={PICTURE_WIDTH}
              ratio={WIDESCREEN}
            />
            <ChannelForm control={control} />
          </Column>
          <Column fill={wide} gap="xl">
            <FeedSection key={fields.streamUrl} channelId={id} />
            <GuideSection channel={channel} importing={guide} />
            <Row>
              <DeleteButton
                label={t('channels.delete')}
                warning={t('channels.deleteWarning')}
                onDelete={() => remove.mutateAsync({ params })}
              />
            </Row>
          </Column>
        </Column>
      </FormBody>
      <UnsavedGuard unsaved={(editing.unsaved || guide.unsaved) && !remove.isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.xxl },
});
