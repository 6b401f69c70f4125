import type { ChatMessage } from '@movietv/domain/chat/api';
import { moderationApi, type Verdict } from '@movietv/domain/chat/moderation-api';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/data/actions';
import { toast } from '@/ui/toast';

interface Judging {
  give: (verdict: Verdict) => void;
  isPending: boolean;
  error: unknown;
}

export function useVerdict({ id: messageId, nickname }: ChatMessage, onGiven?: () => void): Judging {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useAction(moderationApi.judge);

  function give(verdict: Verdict): void {
    function onSuccess(): void {
      toast(t(`moderation.${verdict.action}Done`, { nickname }));
      onGiven?.();
    }
    mutate({ params: { messageId }, body: verdict }, { onSuccess });
  }

  return { give, isPending, error };
}
