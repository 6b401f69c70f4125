import { browseApi } from '@movietv/domain/browse/api';
import { libraryApi } from '@movietv/domain/library/api';

export const openTitle = (viewer, title) => viewer.call(browseApi.title, { params: { titleId: title.id } });

export const watch = (viewer, episode, positionSec, ageMs = 0) =>
  viewer.call(libraryApi.saveProgress, { params: { episodeId: episode.id }, body: { positionSec, ageMs } });

export const like = (viewer, title, liked = true) =>
  viewer.call(libraryApi.setLike, { params: { titleId: title.id }, body: { liked } });

/** Every item of a paged endpoint. */
export async function readAll(viewer, endpoint, query = {}) {
  const { items, next } = await viewer.call(endpoint, { query });
  return next ? [...items, ...(await readAll(viewer, endpoint, { ...query, cursor: next }))] : items;
}

export const namesOf = (titles) => titles.map(({ name }) => name);
