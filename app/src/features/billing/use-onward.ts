import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { isOwnPath } from '@/ui/own-path';

/**
 * Where to go once `offer` says that the viewer holds the thing. A cached answer does not count:
 * access may have ended since, and the player would send them straight back.
 */
export function useOnward(offer: UseQueryResult): string | undefined {
  const { next } = useLocalSearchParams();
  return offer.isSuccess && offer.isFetchedAfterMount && isOwnPath(next) ? next : undefined;
}
