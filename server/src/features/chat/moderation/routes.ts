import { moderationApi } from '@movietv/domain/chat/moderation-api';
import type { Core } from '../../../infra/core';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import { liftMute, listMutes } from './mutes';
import { loadQueue } from './queue';
import { judgeMessage } from './reports';
import { addWords, listWords, removeWord } from './word-list';

export function serveModeration(http: Http, core: Core): void {
  const { db, clock } = core;

  serve(http, moderationApi.queue, ({ query }) => loadQueue(db, query));
  serve(http, moderationApi.judge, ({ params, body }) => judgeMessage(core, Number(params.messageId), body));

  serve(http, moderationApi.mutes, ({ query }) => listMutes(db, clock.now(), query));
  serve(http, moderationApi.liftMute, ({ params, body }) => liftMute(db, params.userId, body.was));

  serve(http, moderationApi.words, ({ query }) => listWords(db, query));
  serve(http, moderationApi.addWords, ({ body }) => addWords(db, body.words));
  serve(http, moderationApi.removeWord, ({ params }) => removeWord(db, params.id));
}
