import type { Feature } from '../../services';
import { encodeVideo } from './encode/encode-video';
import { serveImages } from './image-route';
import { removeRetiredVideos } from './retire-video';
import { removeUnusedUpload } from './uploads/remove-unused-upload';
import { serveUploads } from './uploads/upload-routes';

export const media: Feature = {
  async routes(http, services) {
    serveImages(http, services.storage);
    await serveUploads(http, services);
  },
  jobs: [encodeVideo, removeUnusedUpload, removeRetiredVideos],
};
