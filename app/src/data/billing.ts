import { billingApi, type Order, type Pass } from '@movietv/domain/billing/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { describePass } from '@/strings/describe-pass';
import { useEndpoint } from './queries';
import { queryClient } from './query-client';

export const usePass = (): UseQueryResult<Pass> => useEndpoint(billingApi.pass, {});

/** The state of the pass in one line, once it is known. */
export function usePassSummary(): string | undefined {
  const { data } = usePass();
  return data && describePass(data);
}

/** Asks after an order every `pollMs` until it has an outcome. Once it is paid, every screen is fetched again. */
export function useOrder(orderId: string, pollMs: number | false): UseQueryResult<Order> {
  const query = useEndpoint(
    billingApi.order,
    { params: { orderId } },
    { refetchInterval: ({ state }) => (state.data?.status ?? 'pending') === 'pending' && pollMs },
  );
  const paid = query.data?.status === 'paid';
  useEffect(() => {
    if (paid) void queryClient.invalidateQueries();
  }, [paid]);
  return query;
}
