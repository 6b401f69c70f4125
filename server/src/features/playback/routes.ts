import type { Feature } from '../../services';

export const playback: Feature = {
  routes() {},
};
