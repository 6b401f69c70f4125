import type { Feature } from '../../services';
import { swapEpisodeVideo } from './episodes/episode-video';
import { serveEpisodes } from './episodes/routes';
import { serveSubtitles } from './episodes/subtitle-routes';
import { serveMetadata } from './metadata/routes';
import { dropUnusedPosters } from './titles/posters';
import { serveTitles } from './titles/routes';
import { swapTrailer } from './titles/trailer';

export const catalog: Feature = {
  async routes(http, services) {
    serveTitles(http, services);
    serveEpisodes(http, services);
    serveSubtitles(http, services);
    await serveMetadata(http, services);
  },
  jobs: [swapEpisodeVideo, swapTrailer, dropUnusedPosters],
};
