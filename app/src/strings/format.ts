import { HOUR_SEC, MINUTE_SEC } from '@movietv/domain/time';
import i18next, { t } from 'i18next';

const locale = (): string => (i18next.language === 'ko' ? 'ko-KR' : 'en-GB');

/** `₩6,000`, or `6,000원`. */
export function formatWon(amount: number): string {
  const digits = amount.toLocaleString('en');
  return i18next.language === 'ko' ? `${digits}원` : `₩${digits}`;
}

/** A length: `1 h 52 min`, `47 min` or `42 s`. */
export function formatDuration(seconds: number): string {
  if (seconds < MINUTE_SEC) return t('common.seconds', { count: Math.round(seconds) });
  const total = Math.round(seconds / MINUTE_SEC);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const parts = [
    hours && t('common.hours', { count: hours }),
    minutes && t('common.minutes', { count: minutes }),
  ];
  return parts.filter(Boolean).join(' ');
}

/** A position or a countdown: `0:42`, `48:10` or `1:02:03`. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / HOUR_SEC), Math.floor(whole / MINUTE_SEC) % 60];
  const two = (value: number): string => String(value).padStart(2, '0');
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(whole % MINUTE_SEC)}`;
}

/** `7 February`, with the year when it is not this one. No line breaks inside it. */
export function formatDate(time: string | Date): string {
  const date = new Date(time);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
  return date.toLocaleDateString(locale(), { day: 'numeric', month: 'long', year }).replace(/ /g, '\u00a0');
}

/** `21:00`. */
export const formatTime = (time: string | Date): string =>
  new Date(time).toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit' });

/** `2021 · Series · ★ 7.1`, leaving out what is missing. */
export const joinFacts = (...facts: (string | number | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');
