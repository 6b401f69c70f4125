import { browseApi } from '@movietv/domain/browse/api';
import { libraryApi } from '@movietv/domain/library/api';
import { titleCard } from '@movietv/domain/library/title-card';
import { id } from '@movietv/domain/values';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { folderForAccount } from '../account-storage';
import { call } from '../call';
import { keyOf } from '../queries';
import { queryClient } from '../query-client';
import { onAccountChange } from '../session';
import { cacheLike } from './cached-likes';
import { createOfflineQueue } from './offline-queue';

const change = z.discriminatedUnion('type', [
  z.object({ type: z.literal('like'), title: titleCard }),
  z.object({ type: z.literal('progress'), episodeId: id, positionSec: z.number(), watchedAt: z.number() }),
]);
export type Change = z.output<typeof change>;

async function send(sent: Change): Promise<void> {
  if (sent.type === 'like') {
    await call(libraryApi.setLike, { params: { titleId: sent.title.id }, body: { liked: sent.title.liked } });
    // Not if the account has signed out meanwhile, or has changed its mind.
    if (outbox.waiting.getState().includes(sent)) cacheLike(sent.title);
  } else {
    const { episodeId, positionSec, watchedAt } = sent;
    const body = { positionSec, ageMs: Math.max(0, Date.now() - watchedAt) };
    await call(libraryApi.saveProgress, { params: { episodeId }, body, keepalive: true });
  }
  for (const endpoint of [browseApi.home, browseApi.title, libraryApi.liked, libraryApi.watched]) {
    // An answer that is already on its way may be from before the change.
    const answers = { queryKey: keyOf(endpoint) };
    void queryClient.cancelQueries(answers).then(() => queryClient.invalidateQueries(answers));
  }
}

/** The likes and positions of the signed-in account that are on their way to the server. */
export const outbox = createOfflineQueue<Change>({
  subjectOf: (queued) => (queued.type === 'like' ? queued.title.id : queued.episodeId),
  send,
  onSentByOtherTab: (sent) => sent.type === 'like' && cacheLike(sent.title),
});

export const openOutbox = (userId: string): Promise<void> =>
  outbox.open(folderForAccount(userId, 'outbox', z.object({ change, queuedAt: z.number() })));

onAccountChange(() => outbox.close());
onlineManager.subscribe((online) => online && outbox.flush());
focusManager.subscribe(() => outbox.flush());
