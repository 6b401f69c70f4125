import type { PlaybackEpisode } from '@movietv/domain/playback/playback';
import { t } from 'i18next';
import { joinFacts } from '@/strings/format';

/** `E3 · Fog`. */
export const episodeLabel = ({ number, name }: Pick<PlaybackEpisode, 'number' | 'name'>): string =>
  joinFacts(t('common.episode', { number }), name);
