import { isApiError } from '@movietv/domain/errors';
import { router, useLocalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Player } from '@/player/core/player';
import { usePlayerState } from '@/player/use-player-state';

/** A refusal that money can lift leads to the screen that takes it, and from there back to this one. */
export function useLeadToPayment(player: Player): void {
  const error = usePlayerState(player, (state) => state.error);
  const pathname = usePathname();
  const { name } = useLocalSearchParams<{ name?: string }>();
  const leadTo = useEffectEvent((screen: string) => {
    const next = name ? `${pathname}?name=${encodeURIComponent(name)}` : pathname;
    router.replace({ pathname: screen, params: { next } });
  });
  useEffect(() => {
    if (!isApiError(error, 'pass_required', 'purchase_required')) return;
    leadTo(error.code === 'pass_required' ? '/pass' : `/buy/${String(error.details.titleId)}`);
  }, [error]);
}
