import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';

const insert = (db, table, values) =>
  db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

/** A published title whose episodes are ready, as rows only: their videos have no files. */
export async function insertTitle({ db, clock }, { episodes = 1, durationSec = 3000, ...fields } = {}) {
  const createdAt = clock.now();
  const defaults = { kind: 'movie', name: 'Harbor Lights', year: 2021, published: true, createdAt };
  const title = { ...(await insert(db, 'titles', { ...defaults, ...fields })), episodes: [] };
  for (let number = 1; number <= episodes; number++) {
    const videoKey = randomUUID();
    await insert(db, 'videos', {
      key: videoKey,
      fileName: 'film.mp4',
      status: 'ready',
      durationSec,
      createdAt,
    });
    const episode = { titleId: title.id, number, name: `Part ${number}`, videoKey, durationSec };
    title.episodes.push(await insert(db, 'episodes', episode));
  }
  return title;
}

function insertEntitlement({ db, clock }, viewer, fields) {
  const defaults = {
    userId: viewer.id,
    status: 'active',
    externalRef: randomUUID(),
    activatedAt: clock.now(),
  };
  return insert(db, 'entitlements', { ...defaults, ...fields });
}

export const insertPass = (server, viewer, fields = {}) =>
  insertEntitlement(server, viewer, { type: 'pass', periodEnd: addDays(server.clock.now(), 30), ...fields });

export const insertPurchase = (server, viewer, title) =>
  insertEntitlement(server, viewer, { type: 'film', titleId: title.id });

export async function signInWithPass(server, profile = {}) {
  const viewer = await server.signIn(profile);
  await insertPass(server, viewer);
  return viewer;
}
