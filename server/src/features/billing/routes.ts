import type { Feature } from '../../services';

export const billing: Feature = {
  routes() {},
};
