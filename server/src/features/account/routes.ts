import type { Feature } from '../../services';

export const account: Feature = {
  routes() {},
};
