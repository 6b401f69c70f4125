import { browseApi } from '@movietv/domain/browse/api';
import { ApiError } from '@movietv/domain/errors';
import { libraryApi } from '@movietv/domain/library/api';
import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { collectAnswers, MAX_KEPT_CHARACTERS, restoreAnswers } from './kept-answers';

const HOME = [browseApi.home.path, {}];
const LIKED = [libraryApi.liked.path, { query: {} }];
const home = { featured: null, continueWatching: [], channels: [], rows: [] };

const titleKey = (titleId) => [browseApi.title.path, { params: { titleId } }];

function restart(client) {
  const restarted = new QueryClient();
  restoreAnswers(restarted, JSON.parse(JSON.stringify(collectAnswers(client))));
  return restarted;
}

test("Home and a list's first page survive a restart, and an editor's answers do not", () => {
  const client = new QueryClient();
  const first = { items: [], next: 'AAAA' };
  client.setQueryData(HOME, home, { updatedAt: 5 });
  client.setQueryData(LIKED, { pages: [first, { items: [], next: null }], pageParams: [undefined, 'AAAA'] });
  client.setQueryData(['/api/editor/waiting', {}], { deletions: 1 });

  expect(collectAnswers(client)).toHaveLength(2);
  expect(restart(client).getQueryState(HOME)).toMatchObject({ data: home, dataUpdatedAt: 5 });
  expect(restart(client).getQueryData(LIKED)).toEqual({ pages: [first], pageParams: [undefined] });
});

test('an answer in a shape that its endpoint no longer has is not restored', () => {
  const client = new QueryClient();
  client.setQueryData(HOME, { ...home, rows: {} });
  expect(restart(client).getQueryData(HOME)).toBeUndefined();
});

test('the titles opened longest ago make room, and Home never does', () => {
  const client = new QueryClient();
  client.setQueryData(HOME, home, { updatedAt: 1 });
  const synopsis = '가'.repeat(MAX_KEPT_CHARACTERS * 0.4);
  for (const updatedAt of [2, 4, 3]) client.setQueryData(titleKey(updatedAt), { synopsis }, { updatedAt });
  expect(collectAnswers(client).map(({ queryKey }) => queryKey)).toEqual([HOME, titleKey(4), titleKey(3)]);
});

test('a title that turned out to be gone is not kept', async () => {
  const client = new QueryClient();
  client.setQueryData(titleKey('gone'), {});
  await client.prefetchQuery({
    queryKey: titleKey('gone'),
    queryFn: () => Promise.reject(new ApiError('not_found')),
  });
  expect(collectAnswers(client)).toEqual([]);
});
