import type { SmsSender } from '@movietv/server/features/auth/sms-sender';

const KEPT = 200;

export interface Text {
  to: string;
  text: string;
}

export interface SmsStandIn extends SmsSender {
  /** Newest first. */
  readonly texts: Text[];
}

export function smsStandIn(onText?: (text: Text) => void): SmsStandIn {
  const texts: Text[] = [];
  return {
    texts,
    send(text) {
      if (!/^\+\d{7,15}$/.test(text.to)) return Promise.reject(new Error('Not a number in E.164'));
      texts.unshift(text);
      texts.splice(KEPT);
      onText?.(text);
      return Promise.resolve();
    },
  };
}
