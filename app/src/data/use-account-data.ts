import { useEffect, useState } from 'react';
import { openOutbox } from './outbox';

/** Takes up what this device keeps for an account. True once it is in place. */
export function useAccountData(userId: string): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    void openOutbox(userId).then(() => setRestored(true));
  }, [userId]);
  return restored;
}
