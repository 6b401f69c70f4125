import type { Feature } from '../../services';

export const catalog: Feature = {
  routes() {},
};
