import { titleCard, type TitleCard } from '@movietv/domain/library/title-card';
import { queryClient } from '../query-client';

/** Title detail opens on the card that was tapped, at once and even offline. */
export function rememberTappedCard(card: TitleCard): void {
  queryClient.setQueryData(['tapped card', card.id], titleCard.parse(card));
}

export const tappedCard = (titleId: string): TitleCard | undefined =>
  queryClient.getQueryData(['tapped card', titleId]);
