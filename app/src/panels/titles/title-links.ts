import type { Access } from '@movietv/domain/billing/access';
import type { TitleCard } from '@movietv/domain/library/title-card';
import { router } from 'expo-router';
import { rememberTappedCard } from '@/data/offline/tapped-card';
import { prepareEpisode } from '../playback/prepared-episode';

export function openTitle(card: TitleCard, go = router.navigate): void {
  rememberTappedCard(card);
  go(`/title/${card.id}`);
}

/** Opens a player's address, by way of the pass or the purchase if the viewer lacks it. */
export function playTitle(
  { id, access }: { id: string; access: Access },
  player: string,
  go = router.navigate,
): void {
  if (access === 'allowed') go(player);
  else go({ pathname: access === 'pass_required' ? '/pass' : `/buy/${id}`, params: { next: player } });
}

/** The video starts loading at the tap, while its screen is still opening. */
export function watchEpisode(
  title: { id: string; access: Access },
  episodeId: string,
  go = router.navigate,
): void {
  if (title.access === 'allowed') prepareEpisode(episodeId);
  playTitle(title, `/watch/${episodeId}`, go);
}
