import { readFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { metadataApi } from '@movietv/domain/catalog/metadata-api';
import { ApiError, notFound } from '@movietv/domain/errors';
import { MAX_IMAGE_BYTES } from '@movietv/domain/media/rules';
import type { Http } from '../../../infra/http/http';
import { serve } from '../../../infra/http/serve';
import { createOutbound } from '../../../infra/outbound';
import { SERVER_FOLDER } from '../../../infra/server-folder';
import type { Services } from '../../../services';
import { draftPoster } from '../titles/posters';
import { matchRecords, readRecords } from './records';

const BUNDLED_FILE = join(SERVER_FOLDER, 'metadata/titles.json');

export async function serveMetadata(http: Http, services: Services): Promise<void> {
  const file = services.settings.METADATA_FILE ?? BUNDLED_FILE;
  const records = await readRecords(file);
  const download = createOutbound(services.settings);

  async function fetchPoster(poster: string): Promise<Buffer> {
    if (!/^https?:/i.test(poster)) return readFile(join(dirname(file), 'posters', basename(poster)));
    return (await download(poster, { maxBytes: MAX_IMAGE_BYTES, timeoutSec: 15 })).body;
  }

  serve(http, metadataApi.lookUp, ({ query }) => matchRecords(records, query.q));

  serve(http, metadataApi.draftPoster, async ({ params }) => {
    const poster = records.find(({ externalId }) => externalId === params.externalId)?.poster;
    if (!poster) throw notFound();
    try {
      return await draftPoster(services, await fetchPoster(poster));
    } catch (err) {
      services.log.warn({ err, ...params }, 'could not fetch a poster');
      throw new ApiError('poster_unavailable');
    }
  });
}
