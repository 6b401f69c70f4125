import { cleanText } from '@movietv/domain/characters';
import { MESSAGE_WAIT_SEC } from '@movietv/domain/chat/rules';
import { isApiError } from '@movietv/domain/errors';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { ChatRoom } from '@/data/chat/chat';
import { inSeconds, useCountdown } from '@/ui/use-countdown';

export interface Draft {
  text: string;
  /** Why the text is still there. */
  refusal: unknown;
  sending: boolean;
  waitSec: number;
  sendable: boolean;
  edit: (text: string) => void;
  send: () => void;
}

/** The text leaves the field only once the server has saved it. */
export function useDraft(room: ChatRoom, roomName: string): Draft {
  const [text, setText] = useKeptText(roomName);
  const [refusal, setRefusal] = useState<unknown>();
  const [sending, setSending] = useState(false);
  const [nextTurn, setNextTurn] = useState(0);
  const waitSec = useCountdown(nextTurn);
  const sendable = !sending && waitSec === 0 && cleanText(text) !== '';

  async function send(): Promise<void> {
    setSending(true);
    setRefusal(undefined);
    try {
      await room.send(text);
      // Whatever was typed in the meantime stays.
      setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed));
      setNextTurn(inSeconds(MESSAGE_WAIT_SEC));
    } catch (error) {
      setRefusal(error);
      if (isApiError(error, 'message_too_soon')) setNextTurn(inSeconds(error.details.retryAfterSec ?? 0));
    }
    setSending(false);
  }

  function edit(typed: string): void {
    if (typed !== text) setRefusal(undefined);
    setText(typed);
  }

  return { text, refusal, sending, waitSec, sendable, edit, send: () => void (sendable && send()) };
}

/** Outlasts the panel, which goes when chat is hidden or a clip is made, and goes itself with the account. */
function useKeptText(roomName: string): [string, Dispatch<SetStateAction<string>>] {
  const cache = useQueryClient();
  const [text, setText] = useState(() => cache.getQueryData<string>(['chat draft', roomName]) ?? '');
  useEffect(() => void cache.setQueryData(['chat draft', roomName], text), [cache, roomName, text]);
  return [text, setText];
}
