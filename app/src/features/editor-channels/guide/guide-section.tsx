import type { EditedChannel } from '@movietv/domain/live/editor-api';
import { guideLink } from '@movietv/domain/live/guide-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DropZone } from '@/panels/uploads/drop-zone';
import { Button } from '@/ui/button';
import { FormField, useSchemaForm } from '@/ui/forms/form';
import { Failure } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { ADDRESS_INPUT } from '../channel-form';
import { GuideSummary } from './guide-summary';
import { PickSheet } from './pick-sheet';
import { useGuideImport } from './use-guide-import';

export function GuideSection({ channel: { id, name, guide } }: { channel: EditedChannel }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(guideLink, { url: '' });
  const { start, busyWith, error, question } = useGuideImport(id, () => {
    form.reset();
    toast(t('channels.guideSaved'));
  });
  const link = (): void => void form.handleSubmit(({ url }) => start({ kind: 'link', url }))();

  return (
    <Section title={t('channels.guide')}>
      {guide ? (
        <GuideSummary channelId={id} guide={guide} />
      ) : (
        <Text color="muted">{t('channels.guideHint')}</Text>
      )}
      <FormField
        control={form.control}
        name="url"
        label={t('channels.guideUrl')}
        hint={t('channels.guideUrlHint')}
        trailing={<Button label={t('channels.link')} busy={busyWith === 'link'} onPress={link} />}
        onSubmitEditing={link}
        {...ADDRESS_INPUT}
      />
      <Failure error={error} />
      <DropZone
        label={t('channels.chooseGuide')}
        dropLabel={t('channels.dropGuide')}
        busy={busyWith === 'file'}
        onFiles={([file]) => start({ kind: 'file', file })}
      />
      {question && <PickSheet likely={guide?.pickName ?? name} {...question} />}
    </Section>
  );
}
