import { useEffect, useState } from 'react';
import { storedForAccount } from '../account-storage';
import { queryClient } from '../query-client';
import { isSignedIn } from '../session';
import { collectAnswers, isKept, keptAnswers, restoreAnswers } from './kept-answers';
import { openOutbox, outbox } from './outbox';

/** For a change that the server itself failed on. Reconnecting, returning and any new change send it sooner. */
const RESEND_MS = 30_000;

/** Takes up the cache and the outbox that this device keeps for an account. True once they are in place. */
export function useAccountData(userId: string): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    const store = storedForAccount(userId, 'answers', keptAnswers);
    void Promise.all([store.load(), openOutbox(userId)]).then(([answers = []]) => {
      if (isSignedIn(userId)) restoreAnswers(queryClient, answers);
      setRestored(true);
    });
    const stopKeeping = queryClient.getQueryCache().subscribe((event) => {
      const settled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
      if (settled && isKept(event.query)) void store.save(collectAnswers(queryClient));
    });
    const resending = setInterval(() => outbox.flush(), RESEND_MS);
    return () => {
      stopKeeping();
      clearInterval(resending);
    };
  }, [userId]);
  return restored;
}
