import type { Feature } from '../../services';
import { swapEpisodeVideo } from './episode-video';

export const catalog: Feature = {
  routes() {},
  jobs: [swapEpisodeVideo],
};
