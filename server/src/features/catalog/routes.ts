import type { Feature } from '../../services';
import { serveEpisodes } from './episode-routes';
import { swapEpisodeVideo } from './episode-video';
import { serveMetadata } from './metadata-routes';
import { dropUnusedPosters } from './posters';
import { serveSubtitles } from './subtitle-routes';
import { serveTitles } from './title-routes';
import { swapTrailer } from './trailer';

export const catalog: Feature = {
  async routes(http, services) {
    serveTitles(http, services);
    serveEpisodes(http, services);
    serveSubtitles(http, services);
    await serveMetadata(http, services);
  },
  jobs: [swapEpisodeVideo, swapTrailer, dropUnusedPosters],
};
