import { notFound } from '@movietv/domain/errors';
import { imageUrl } from '@movietv/domain/media/image-address';
import type { ChannelPlayback } from '@movietv/domain/playback/playback';
import type { Viewer } from '../../../infra/http/viewer';
import type { Services } from '../../../services';
import type { Relay } from '../../live/relay';
import { checkAccess } from '../check-access';
import { masterAddresses, openPlayback, WHOLE_SOURCE } from './open-playback';

export async function playChannel(
  services: Services & { relay: Relay },
  viewer: Viewer,
  subject: { purpose: 'channel' | 'preview'; channelId: string },
): Promise<ChannelPlayback> {
  const { channelId } = subject;
  await checkAccess(services, viewer, subject);
  const [{ name, imageKey, chatRoom }, heights] = await Promise.all([
    services.db
      .selectFrom('channels')
      .where('id', '=', channelId)
      .select(['name', 'imageKey', 'chatRoom'])
      .executeTakeFirstOrThrow(notFound),
    services.relay.rungs(channelId),
  ]);
  const { folderOf, ...lease } = await openPlayback(services, viewer, [subject]);
  const addresses = masterAddresses(folderOf(channelId), heights);
  return {
    ...lease,
    name,
    chatRoom,
    artworkUrl: imageUrl(imageKey),
    sources: [{ ...addresses, openingUrls: [], durationSec: null, thumbnails: null, episode: null }],
    ranges: WHOLE_SOURCE,
    ad: null,
  };
}
