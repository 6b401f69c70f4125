import type { ChannelCard, Programme } from '@movietv/domain/live/api';
import i18next, { t } from 'i18next';
import { formatDate, formatTime } from '@/strings/format';

export const titleOf = ({ title }: Programme): string => (i18next.language === 'ko' ? title.ko : title.en);

/** `21:00`, with the date unless it is today. */
export function formatWhen(time: string): string {
  const today = new Date(time).toDateString() === new Date().toDateString();
  return today ? formatTime(time) : `${formatDate(time)} ${formatTime(time)}`;
}

/** A channel is headed by what is on, and by its own name when it has no guide. */
export function describeChannel({ name, now, next }: ChannelCard): {
  heading: string;
  source: string;
  next: string | null;
} {
  return {
    heading: now ? titleOf(now) : name,
    source: now ? name : t('live.broadcast'),
    next: next && t('live.next', { time: formatWhen(next.startsAt), title: titleOf(next) }),
  };
}
