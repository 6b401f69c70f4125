import { ApiError } from '@movietv/domain/errors';
import { channelEditorApi } from '@movietv/domain/live/editor-api';
import type { Http } from '../../infra/http/http';
import { serve } from '../../infra/http/serve';
import type { Services } from '../../services';
import { listAllChannelCards } from './channel-cards';
import { createChannel, deleteChannel, findChannel, updateChannel } from './channels';
import { findGuide } from './guide/guides';

export function serveChannelEditor(http: Http, services: Services): void {
  const { db, clock } = services;

  /** Any other fault is allowed, since a channel is often set up before its feed starts. */
  async function refusePrivate(streamUrl: string): Promise<void> {
    const health = await http.relay.health(streamUrl);
    if (health.state === 'down' && health.problem.code === 'address_private') {
      throw new ApiError('address_private');
    }
  }

  serve(http, channelEditorApi.list, () => listAllChannelCards(db, clock.now()));

  serve(http, channelEditorApi.create, async ({ body }) => {
    await refusePrivate(body.streamUrl);
    return createChannel(services, body);
  });

  serve(http, channelEditorApi.get, async ({ params: { id } }) => {
    const [fields, guide] = await Promise.all([findChannel(db, id), findGuide(services, id)]);
    return { id, fields, guide };
  });

  serve(http, channelEditorApi.update, async ({ params: { id }, body }) => {
    if (body.streamUrl !== (await findChannel(db, id)).streamUrl) await refusePrivate(body.streamUrl);
    return updateChannel(db, id, body);
  });

  serve(http, channelEditorApi.remove, ({ params }) => deleteChannel(db, params.id));

  serve(http, channelEditorApi.health, async ({ params }) =>
    http.relay.health((await findChannel(db, params.id)).streamUrl),
  );
}
