import { z } from 'zod';
import { endpoint } from '../endpoint';
import { id } from '../values';

export const videosApi = {
  retry: endpoint({
    summary: 'Encode a failed video again',
    method: 'POST',
    path: '/api/editor/videos/:key/retry',
    role: 'editor',
    params: z.object({ key: id }),
    errors: ['not_found'],
  }),
};
