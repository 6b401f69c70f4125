import type { Access } from '@movietv/domain/billing/access';
import { router } from 'expo-router';

export const openTitle = ({ id }: { id: string }): void => router.push(`/title/${id}`);

/** Opens a player's address, by way of the pass or the purchase if the viewer lacks it. */
export function playTitle({ id, access }: { id: string; access: Access }, player: string): void {
  if (access === 'allowed') router.push(player);
  else
    router.push({ pathname: access === 'pass_required' ? '/pass' : `/buy/${id}`, params: { next: player } });
}
