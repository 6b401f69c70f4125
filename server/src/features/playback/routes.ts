import { playbackApi } from '@movietv/domain/playback/api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { countAdPlay } from './ad-slot';
import { servePlayFiles } from './delivery/play-route';
import { prunePlaybacks, renewLease } from './leases';
import { playArtist } from './start/artist';
import { playChannel } from './start/channel';
import { playClip } from './start/clip';
import { playEpisode } from './start/episode';
import { previewEpisode, previewVideo } from './start/previews';
import { playTrailer } from './start/trailer';

export const playback: Feature = {
  jobs: [prunePlaybacks],
  routes(http, services) {
    const withRelay = { ...services, relay: http.relay };

    servePlayFiles(http, services);

    serve(http, playbackApi.playEpisode, ({ viewer, params }) => playEpisode(services, viewer, params.id));

    serve(http, playbackApi.playTrailer, ({ viewer, params }) => playTrailer(services, viewer, params.id));

    serve(http, playbackApi.playClip, ({ viewer, params }) => playClip(services, viewer, params.id));

    serve(http, playbackApi.playArtist, ({ viewer, params, body }) =>
      playArtist(services, viewer, params.id, body.name),
    );

    serve(http, playbackApi.playChannel, ({ viewer, params }) =>
      playChannel(withRelay, viewer, { purpose: 'channel', channelId: params.id }),
    );

    serve(http, playbackApi.previewEpisode, ({ viewer, params }) =>
      previewEpisode(services, viewer, params.id),
    );

    serve(http, playbackApi.previewVideo, ({ viewer, params }) => previewVideo(services, viewer, params.key));

    serve(http, playbackApi.previewChannel, ({ viewer, params }) =>
      playChannel(withRelay, viewer, { purpose: 'preview', channelId: params.id }),
    );

    serve(http, playbackApi.renewLease, async ({ viewer, params }) => {
      await renewLease(withRelay, viewer, params.id);
      return { leaseSec: services.settings.LEASE_SEC };
    });

    serve(http, playbackApi.countAdPlay, ({ viewer, params }) => countAdPlay(services.db, viewer, params.id));
  },
};
