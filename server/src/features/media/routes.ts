import { videosApi } from '@movietv/domain/media/videos-api';
import { serve } from '../../infra/http/serve';
import type { Feature } from '../../services';
import { encodeVideo } from './encode/encode-video';
import { serveImages } from './image-route';
import { removeRetiredVideos } from './retire-video';
import { removeUnusedUpload } from './uploads/remove-unused-upload';
import { serveUploads } from './uploads/upload-routes';
import { retryVideo } from './videos';

export const media: Feature = {
  async routes(http, services) {
    serve(http, videosApi.retry, ({ params }) => retryVideo(services.db, params.key));
    serveImages(http, services.storage);
    await serveUploads(http, services);
  },
  jobs: [encodeVideo, removeUnusedUpload, removeRetiredVideos],
};
