import type { EditedChannel } from '@movietv/domain/live/editor-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DropZone } from '@/panels/uploads/drop-zone';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/forms/form';
import { Failure } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { ADDRESS_INPUT } from '../channel-form';
import { GuideSummary } from './guide-summary';
import { PickSheet } from './pick-sheet';
import type { GuideImport } from './use-guide-import';

interface Props {
  channel: EditedChannel;
  importing: GuideImport;
}

export function GuideSection({ channel: { id, fields, guide }, importing }: Props): ReactNode {
  const { t } = useTranslation();
  const { control, link, upload, busyWith, error, question } = importing;
  return (
    <Section title={t('channels.guide')}>
      {guide ? (
        <GuideSummary channelId={id} guide={guide} />
      ) : (
        <Text color="muted">{t('channels.guideHint')}</Text>
      )}
      <FormField
        control={control}
        name="url"
        label={t('channels.guideUrl')}
        hint={t('channels.guideUrlHint')}
        trailing={<Button label={t('channels.link')} busy={busyWith === 'link'} onPress={link} />}
        onSubmitEditing={link}
        {...ADDRESS_INPUT}
      />
      <Failure error={error} />
      <DropZone
        texts
        label={t('channels.chooseGuide')}
        dropLabel={t('channels.dropGuide')}
        busy={busyWith === 'file'}
        onFiles={([file]) => upload(file)}
      />
      {question && <PickSheet likely={guide?.pickName ?? fields.name} {...question} />}
    </Section>
  );
}
