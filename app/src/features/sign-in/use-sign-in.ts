import { authApi } from '@movietv/domain/auth/api';
import { isApiError } from '@movietv/domain/errors';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '@/data/call';
import { beginSession } from '@/data/session';
import { DEVICE_NAME } from '@/platform/device-name';
import { inSeconds, useCountdown } from '@/ui/use-countdown';

const PATIENCE_MS = 15_000;

/** Without a code, it asks for one. */
interface Attempt {
  phone: string;
  code?: string;
}

export interface SignIn {
  /** The number that has been sent a code. */
  sentTo: string | null;
  resendSec: number;
  lockedSec: number;
  busy: boolean;
  /** Busy for so long that a retry is offered. */
  slow: boolean;
  error: Error | null;
  submit: (attempt: Attempt) => void;
  retry: () => void;
  clearError: () => void;
  startOver: () => void;
}

export function useSignIn(): SignIn {
  const language = useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
  const [sent, setSent] = useState<{ phone: string; resendAt: number } | null>(null);
  const [lockedUntil, setLockedUntil] = useState(0);

  const { mutate, reset, variables, isPending, submittedAt, error } = useMutation({
    async mutationFn({ phone, code }: Attempt) {
      try {
        if (code)
          return await beginSession(
            await call(authApi.verifyCode, { body: { phone, code, device: DEVICE_NAME } }),
          );
        const { resendAfterSec } = await call(authApi.sendCode, { body: { phone, language } });
        setSent({ phone, resendAt: inSeconds(resendAfterSec) });
      } catch (refusal) {
        const isWait = isApiError(refusal, 'resend_too_soon', 'sign_in_locked', 'code_incorrect');
        if (!isWait || !refusal.details.retryAfterSec) throw refusal;
        const deadline = inSeconds(refusal.details.retryAfterSec);
        // Too soon means that a code went out a moment ago, and it is still good.
        if (refusal.code === 'resend_too_soon') setSent({ phone, resendAt: deadline });
        else setLockedUntil(deadline);
      }
    },
  });
  const patienceSec = useCountdown(submittedAt + PATIENCE_MS);

  return {
    sentTo: sent?.phone ?? null,
    resendSec: useCountdown(sent?.resendAt ?? 0),
    lockedSec: useCountdown(lockedUntil),
    busy: isPending,
    slow: isPending && patienceSec === 0,
    error,
    submit: mutate,
    retry: () => variables && mutate(variables),
    clearError() {
      if (error) reset();
    },
    startOver() {
      reset();
      setSent(null);
      setLockedUntil(0);
    },
  };
}
