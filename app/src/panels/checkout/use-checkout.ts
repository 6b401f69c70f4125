import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, usePathname } from 'expo-router';
import { useMe } from '@/data/auth';
import { queryClient } from '@/data/query-client';
import { paymentGateway } from './payment-gateway';

interface Checkout {
  pay: () => void;
  /** The viewer is on their way to the provider's page, or on it. */
  paying: boolean;
  error: unknown;
  /** The order that they came back with. */
  orderId: string | undefined;
}

export function useCheckout(shownPrice: number, titleId?: string): Checkout {
  const userId = useMe().id;
  const { next, order } = useLocalSearchParams<{ next?: string; order?: string }>();
  const returnPath = usePathname() + (next ? `?next=${encodeURIComponent(next)}` : '');
  const { mutate, isIdle, isPending, error, data } = useMutation({
    mutationFn: () => paymentGateway.checkout({ userId, titleId, shownPrice, returnPath }),
    // A refusal means that the screen is out of date: the price has changed, or the thing is already held.
    onSettled: () => void queryClient.invalidateQueries(),
  });
  return { pay: () => mutate(), paying: isPending, error, orderId: isIdle ? order : data };
}
