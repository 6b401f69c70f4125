import type { Feature } from '../../services';

export const clips: Feature = {
  routes() {},
};
