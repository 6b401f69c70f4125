import type { channelFields, ChannelFields } from '@movietv/domain/live/rules';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { FormField } from '@/ui/forms/form';
import { SwitchRow } from '@/ui/list-row';

type Form = UseFormReturn<z.input<typeof channelFields>, unknown, ChannelFields>;

export const ADDRESS_INPUT = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} as const;

export function ChannelForm({ control }: Pick<Form, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'isLive' }).field;
  return (
    <>
      <FormField control={control} name="name" label={t('channels.name')} />
      <FormField
        control={control}
        name="streamUrl"
        label={t('channels.streamUrl')}
        hint={t('channels.streamUrlHint')}
        {...ADDRESS_INPUT}
      />
      <FormField
        control={control}
        name="chatRoom"
        label={t('channels.chatRoom')}
        hint={t('channels.chatRoomHint')}
        autoCapitalize="none"
      />
      <SwitchRow
        label={t('channels.isLive')}
        detail={t('channels.isLiveHint')}
        on={value}
        onToggle={onChange}
      />
    </>
  );
}
