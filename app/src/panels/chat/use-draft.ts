import { cleanText } from '@movietv/domain/characters';
import { MESSAGE_WAIT_SEC } from '@movietv/domain/chat/rules';
import { isApiError } from '@movietv/domain/errors';
import { useState } from 'react';
import type { ChatRoom } from '@/data/chat/chat';
import { inSeconds, useCountdown } from '@/ui/use-countdown';

interface Draft {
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
export function useDraft(room: ChatRoom): Draft {
  const [text, setText] = useState('');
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
