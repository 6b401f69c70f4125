import type { ChannelCard } from '@movietv/domain/live/api';
import { t } from 'i18next';
import { describeChannel } from '@/panels/channels/programme-text';
import type { CaptionProps } from '@/player/caption';
import { joinFacts } from '@/strings/format';

export function captionOf(channel: ChannelCard, viewers: number | undefined): CaptionProps {
  const { heading, source, next } = describeChannel(channel);
  const audience = viewers && t('live.watching', { viewers: viewers.toLocaleString('en') });
  return { title: heading, subtitle: joinFacts(source, audience, next) };
}
