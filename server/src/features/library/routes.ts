import type { Feature } from '../../services';

export const library: Feature = {
  routes() {},
};
