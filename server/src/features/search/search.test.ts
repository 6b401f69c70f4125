import { randomBytes } from 'node:crypto';
import { searchApi } from '@movietv/domain/search/api';
import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';
import { databaseUrl, dropDatabase, withPostgres } from '../../../../dev/databases';
import { ownServer, test } from '../../../../test/support/api-test';
import { insertTitle } from '../../../../test/support/rows';

async function searcher(server) {
  const { call } = await server.signIn();
  const names = async (query) => {
    const { items } = await call(searchApi.search, { query });
    return items.map(({ title, channel, artist }) =>
      [(title ?? channel).name, artist].filter(Boolean).join(' / '),
    );
  };
  return { call, expectFound: (q, kind) => expect.poll(() => names({ q, kind })) };
}

test('titles, artists and channels are found, and the kind narrows them', async ({ server }) => {
  const { expectFound } = await searcher(server);
  await insertTitle(server, { name: '한강' });
  await insertTitle(server, { name: '한밤의 초안', published: false });
  const { id: titleId } = await insertTitle(server, { name: '겨울 등대', kind: 'series' });
  const moments = [0, 20].map((startSec) => ({
    titleId,
    artistName: '한서윤',
    startSec,
    endSec: startSec + 10,
  }));
  await server.db.insertInto('artistMoments').values(moments).execute();
  const channel = {
    name: '한빛 스포츠',
    streamUrl: 'http://feed.invalid/',
    chatRoom: 'a',
    isLive: true,
    createdAt: new Date(),
  };
  await server.db.insertInto('channels').values(channel).execute();

  await expectFound('한').toEqual(['한강', '겨울 등대 / 한서윤', '한빛 스포츠']);
  await expectFound('한', 'series').toEqual(['겨울 등대 / 한서윤']);
  await expectFound('한', 'live').toEqual(['한빛 스포츠']);
});

test('results come in pages, each title once', async ({ server }) => {
  const { call, expectFound } = await searcher(server);
  for (let number = 1; number <= 35; number++) await insertTitle(server, { name: `Rally ${number}` });
  await expectFound('rally 35').toContain('Rally 35');

  const first = await call(searchApi.search, { query: { q: 'rally' } });
  const second = await call(searchApi.search, { query: { q: 'rally', cursor: first.next } });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(35);
  expect([first.items.length, second.items.length, second.next]).toEqual([30, 5, null]);
});

test('every process follows a change of name, even one made while it could not hear the bus', async () => {
  const server = await ownServer();
  const { id } = await insertTitle(server, { name: 'Noon Train' });
  const { expectFound } = await searcher(await server.startSibling());
  const change = (db, fields) => db.updateTable('titles').set(fields).where('id', '=', id).execute();
  await expectFound('noon').toEqual(['Noon Train']);

  await change(server.db, { name: 'Red Ridge' });
  await expectFound('ridge').toEqual(['Red Ridge']);
  await expectFound('noon').toEqual([]);

  await sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and query = 'listen bus'`.execute(server.db);
  await change(server.db, { name: 'Slack Water' });
  await expectFound('slack').toEqual(['Slack Water']);

  await change(server.db, { published: false });
  await expectFound('slack').toEqual([]);
});

test.for(['C', 'C.UTF-8'])('a database with the locale %s gives the same results', async (locale) => {
  const name = `movietv_test_${randomBytes(6).toString('hex')}`;
  await withPostgres((client) =>
    client.query(`create database ${name} template template0 encoding 'UTF8' locale '${locale}'`),
  );
  onTestFinished(() => dropDatabase(name));
  const server = await ownServer({ env: { DATABASE_URL: databaseUrl(name) } });
  for (const title of ['등대지기의 여름', '겨울 등대', 'ÉTÉ 100%'])
    await insertTitle(server, { name: title });
  const { expectFound } = await searcher(server);

  await expectFound('ㄷㄷ').toEqual(['등대지기의 여름', '겨울 등대']);
  await expectFound('겨을 등대').toEqual(['겨울 등대']);
  await expectFound('été').toEqual(['ÉTÉ 100%']);
  await expectFound('%').toEqual(['ÉTÉ 100%']);
});
