import type { Feature } from '../../services';
import { serveImages } from './image-route';

export const media: Feature = {
  routes(http, services) {
    serveImages(http, services.storage);
  },
};
