import type { authErrors } from '@movietv/domain/auth/errors';
import type { Phrases } from './phrases';

export const auth = {
  headline: { en: 'Films, series,\nsports and live\u00a0TV', ko: '영화부터 스포츠,\n라이브 TV까지' },
  phoneHint: { en: 'Sign in or join with your mobile number.', ko: '휴대폰 번호로 로그인하거나 가입하세요.' },
  phone: { en: 'Mobile number', ko: '휴대폰 번호' },
  sendCode: { en: 'Send code', ko: '인증번호 받기' },
  codeHeadline: { en: 'Enter the code', ko: '인증번호를 입력하세요' },
  codeHint: { en: 'We texted six digits to {{phone}}.', ko: '{{phone}} 번호로 문자를 보냈어요.' },
  code: { en: 'Six-digit code', ko: '인증번호 6자리' },
  signIn: { en: 'Sign in', ko: '로그인' },
  resend: { en: 'Resend code', ko: '인증번호 다시 받기' },
  resendIn: { en: 'Resend code in {{wait}}', ko: '다시 받기 ({{wait}})' },
  changeNumber: { en: 'Change number', ko: '번호 바꾸기' },
  triesLeft_one: { en: '{{count}} try left', ko: '{{count}}번 더 입력할 수 있어요' },
  triesLeft_other: { en: '{{count}} tries left', ko: '{{count}}번 더 입력할 수 있어요' },
  slow: { en: 'This is taking longer than usual.', ko: '평소보다 오래 걸리고 있어요.' },
} as const satisfies Phrases;

export const authRefusals: Phrases<keyof typeof authErrors> = {
  phone_invalid: {
    en: 'Enter a mobile number, such as 010-1234-5678',
    ko: '010-1234-5678 형식의 휴대폰 번호를 입력해 주세요',
  },
  country_not_served: {
    en: 'Numbers from that country cannot sign in',
    ko: '해당 국가의 번호로는 로그인할 수 없어요',
  },
  code_incorrect: { en: 'Code incorrect', ko: '인증번호가 맞지 않아요' },
  code_expired: {
    en: 'That code has expired. Ask for a new one.',
    ko: '인증번호가 만료됐어요. 다시 받아 주세요.',
  },
  deletion_pending: { en: 'This account is waiting to be deleted.', ko: '삭제 대기 중인 계정이에요.' },
  last_editor: {
    en: 'The last editor cannot be deleted. Add another editor first.',
    ko: '마지막 편집자는 삭제할 수 없어요. 다른 편집자를 먼저 추가해 주세요.',
  },
  resend_too_soon: {
    en: 'You can ask for another code in {{wait}}.',
    ko: '{{wait}} 후에 다시 받을 수 있어요.',
  },
  sign_in_locked: {
    en: 'Too many wrong codes. Try again in {{wait}}.',
    ko: '인증번호를 여러 번 틀렸어요. 잠시 후 다시 시도해 주세요. (남은\u00a0시간\u00a0{{wait}})',
  },
  too_many_codes: {
    en: 'Too many codes were requested. Try again in {{wait}}.',
    ko: '인증번호 요청이 너무 많아요. {{wait}} 후에 다시 시도해 주세요.',
  },
  sms_failed: {
    en: 'The text could not be sent. Please try again.',
    ko: '문자를 보내지 못했어요. 다시 시도해 주세요.',
  },
};
