import type { Feature } from '../../services';

export const media: Feature = {
  routes() {},
};
