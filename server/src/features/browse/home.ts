import type { browseApi } from '@movietv/domain/browse/api';
import { pickFeatured } from '@movietv/domain/browse/featured';
import { titleKind } from '@movietv/domain/catalog/kinds';
import type { Result } from '@movietv/domain/endpoint';
import type { Database } from '../../infra/database';
import type { Viewer } from '../../infra/http/viewer';
import { listChannelCards } from '../live/channel-cards';
import { listContinueWatching } from './continue-watching';
import { listNewestOfEachKind } from './title-lists';
import { findTitleSummary } from './title-summary';

const ROW_LENGTH = 15;

export async function readHome(
  db: Database,
  viewer: Viewer,
  now: Date,
): Promise<Result<typeof browseApi.home>> {
  const [newest, continueWatching, channels] = await Promise.all([
    listNewestOfEachKind(db, viewer, ROW_LENGTH),
    listContinueWatching(db, viewer, now),
    listChannelCards(db, now),
  ]);
  const featured = pickFeatured(newest);
  return {
    featured: featured ? await findTitleSummary(db, viewer, featured.id, now) : null,
    continueWatching,
    channels: channels.sort((a, b) => Number(a.offAir) - Number(b.offAir)).slice(0, ROW_LENGTH),
    rows: titleKind.options
      .map((kind) => ({ kind, titles: newest.filter((title) => title.kind === kind) }))
      .filter(({ titles }) => titles.length > 0),
  };
}
