import type { Feature } from '../../services';

export const ads: Feature = {
  routes() {},
};
