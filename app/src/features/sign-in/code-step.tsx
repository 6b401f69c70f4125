import { CODE_LENGTH, codeDigits, formatPhone } from '@movietv/domain/auth/rules';
import { isApiError } from '@movietv/domain/errors';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '@/strings/describe-error';
import { formatClock } from '@/strings/format';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/forms/text-field';
import { Failure } from '@/ui/notice';
import { Column, Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useBackButton } from '@/ui/use-back-button';
import { Holdup } from './holdup';
import type { SignIn } from './use-sign-in';

export function CodeStep({ signIn, phone }: { signIn: SignIn; phone: string }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { error, busy, resendSec } = signIn;
  const locked = signIn.lockedSec > 0;
  const refusal = isApiError(error, 'code_incorrect', 'code_expired') ? error : undefined;
  const triesLeft = Number(refusal?.details.triesLeft ?? 0);

  useBackButton(signIn.startOver);

  // The last digit signs in, whether it was typed, pasted or filled in from the text.
  function edit(text: string): void {
    const digits = codeDigits(text).slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    signIn.clearError();
    if (digits.length === CODE_LENGTH) signIn.submit({ phone, code: digits });
  }

  function resend(): void {
    setCode('');
    signIn.submit({ phone });
  }

  return (
    <>
      <Column gap="sm">
        <Text variant="display" maxFontSizeMultiplier={1.2}>
          {t('auth.codeHeadline')}
        </Text>
        <Text color="muted">{t('auth.codeHint', { phone: formatPhone(phone) })}</Text>
      </Column>
      <TextField
        label={t('auth.code')}
        placeholder={'•'.repeat(CODE_LENGTH)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        readOnly={locked}
        value={code}
        error={refusal && describeError(refusal)}
        hint={triesLeft > 0 ? t('auth.triesLeft', { count: triesLeft }) : undefined}
        style={styles.code}
        onChangeText={edit}
      />
      {!refusal && <Failure error={error} />}
      <Holdup signIn={signIn} />
      <Button
        look="primary"
        label={t('auth.signIn')}
        busy={busy}
        disabled={locked || code.length < CODE_LENGTH}
        onPress={() => signIn.submit({ phone, code })}
      />
      <Row wrap style={styles.others}>
        <Button
          look="quiet"
          label={
            resendSec > 0 && !locked ? t('auth.resendIn', { wait: formatClock(resendSec) }) : t('auth.resend')
          }
          disabled={resendSec > 0 || locked || busy}
          onPress={resend}
        />
        <Button look="quiet" label={t('auth.changeNumber')} onPress={signIn.startOver} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontSize: 26, fontWeight: '700', letterSpacing: 10, textAlign: 'center' },
  others: { justifyContent: 'center' },
});
