import { watchedShare, type EpisodeCard } from '@movietv/domain/library/progress';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { t } from 'i18next';
import { formatDuration, joinFacts } from '@/strings/format';

export const formatRating = (rating: number | null): string | null =>
  rating === null ? null : `★\u00a0${rating.toFixed(1)}`;

/** A film or a single match is one video, and is not spoken of as an episode. */
export const hasEpisodes = ({ kind, episodeCount }: Pick<TitleCard, 'kind' | 'episodeCount'>): boolean =>
  episodeCount > 1 || kind === 'series' || kind === 'entertainment';

/** `47 min`, `12 min left` or `Finished`. */
export function describeProgress({ positionSec, durationSec, completed }: EpisodeCard): string {
  if (completed) return t('browse.finished');
  const time = formatDuration(durationSec - positionSec);
  return positionSec > 0 ? t('browse.timeLeft', { time }) : time;
}

export const progressBarOf = (episode: EpisodeCard): { value: number; label: string } => ({
  value: watchedShare(episode),
  label: t('browse.progress'),
});

/** `E3 · 12 min left`. */
export const describePlace = (title: TitleCard, episode: EpisodeCard): string =>
  joinFacts(hasEpisodes(title) && t('common.episode', { number: episode.number }), describeProgress(episode));
