import { searchApi } from '@movietv/domain/search/api';
import { findNames } from '@movietv/domain/search/find-names';
import { PAGE_SIZE } from '@movietv/domain/values';
import { z } from 'zod';
import { serve } from '../../infra/http/serve';
import { PAGE_LIMIT, readCursor, toPage } from '../../infra/paging';
import type { Feature } from '../../services';
import { currentIndex } from './current-index';
import { toResults } from './results';

const MAX_RESULTS = 10 * PAGE_SIZE;

const offset = z.int().min(0);

export const search: Feature = {
  routes(http, services) {
    const index = currentIndex(services);
    http.addHook('onListen', async () => void (await index()));

    serve(http, searchApi.search, async ({ viewer, query: { q, kind, cursor } }) => {
      const skipped = readCursor(cursor, offset) ?? 0;
      const found = findNames(
        await index(),
        q,
        Math.min(skipped + PAGE_LIMIT, MAX_RESULTS),
        (entry) => !kind || entry.kind === kind,
      );
      const { items, next } = toPage(found.slice(skipped), () => skipped + PAGE_SIZE);
      return { items: await toResults(services, viewer, items), next };
    });
  },
};
