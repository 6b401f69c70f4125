import { readPhone } from '@movietv/domain/auth/phone';
import type { ErrorCode } from '@movietv/domain/errors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '@/data/service';
import { describeCode } from '@/strings/describe-error';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/forms/text-field';
import { Failure } from '@/ui/notice';
import { Column } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Holdup } from './holdup';
import type { SignIn } from './use-sign-in';

export function PhoneStep({ signIn }: { signIn: SignIn }): ReactNode {
  const { t } = useTranslation();
  const { countries } = useService();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<ErrorCode>();

  function edit(text: string): void {
    setTyped(text);
    setProblem(undefined);
    signIn.startOver();
  }

  function send(): void {
    const reading = readPhone(typed, countries);
    if ('problem' in reading) setProblem(reading.problem);
    else if (!signIn.busy) signIn.submit(reading);
  }

  return (
    <>
      <Column gap="sm">
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {t('auth.headline')}
        </Text>
        <Text color="muted">{t('auth.phoneHint')}</Text>
      </Column>
      <TextField
        label={t('auth.phone')}
        placeholder="010-1234-5678"
        inputMode="tel"
        autoComplete="tel"
        value={typed}
        error={problem && describeCode(problem)}
        onChangeText={edit}
        onSubmitEditing={send}
      />
      <Failure error={signIn.error} />
      <Holdup signIn={signIn} />
      <Button
        look="primary"
        label={t('auth.sendCode')}
        busy={signIn.busy}
        disabled={signIn.lockedSec > 0}
        onPress={send}
      />
    </>
  );
}
