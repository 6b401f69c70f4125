import type { Feature } from '../../services';

export const browse: Feature = {
  routes() {},
};
