import type { Feature } from '../../services';

export const live: Feature = {
  routes() {},
};
