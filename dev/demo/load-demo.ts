import { adsApi } from '@movietv/domain/ads/api';
import { browseApi } from '@movietv/domain/browse/api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { clipsApi } from '@movietv/domain/clips/api';
import { libraryApi } from '@movietv/domain/library/api';
import type { Services } from '@movietv/server/services';
import { actAs, addSubscriber, DEMO_EDITOR, DEMO_VIEWERS, type Caller } from './accounts';
import { startDemoChannels } from './channels';
import { publishTitle } from './publish-title';
import { DEMO_TITLES } from './titles';
import { uploadFootage } from './upload-footage';

/** After this many titles there is one of every kind. */
const FIRST_TITLES = 4;

/** Loads whatever of the demo is still missing, so a run that was stopped halfway is finished by the next. */
export async function loadDemo(services: Services, signal: AbortSignal): Promise<void> {
  const { db, pool } = services;
  await pool.query('create table if not exists demo_steps (name text primary key)');

  async function once(name: string, step: () => Promise<void>): Promise<void> {
    signal.throwIfAborted();
    if ((await pool.query('select from demo_steps where name = $1', [name])).rowCount) return;
    await step();
    await pool.query('insert into demo_steps values ($1)', [name]);
  }

  async function addTitles(from: number, to: number): Promise<void> {
    for (const [index, title] of [...DEMO_TITLES.entries()].slice(from, to)) {
      const externalId = `demo-${index + 1}`;
      await once(externalId, () =>
        actAs(services, DEMO_EDITOR, async (editor) => {
          const unfinished = await db
            .selectFrom('titles')
            .where('externalId', '=', externalId)
            .select('id')
            .execute();
          for (const params of unfinished) await editor.call(titlesApi.remove, { params });
          await publishTitle(editor, { ...title, externalId }, signal);
          console.log(`Demo title ${index + 1} of ${DEMO_TITLES.length} is ready: ${title.name}`);
        }),
      );
    }
  }

  for (const viewer of DEMO_VIEWERS) await once(viewer.nickname, () => addSubscriber(services, viewer));
  await once('ad', () => actAs(services, DEMO_EDITOR, (editor) => addAd(editor, signal)));
  await addTitles(0, 1);
  await startDemoChannels(services, signal);
  await addTitles(1, FIRST_TITLES);
  await once('history', () => actAs(services, DEMO_VIEWERS[0], addHistory));
  await addTitles(FIRST_TITLES, DEMO_TITLES.length);
}

async function addAd(editor: Caller, signal: AbortSignal): Promise<void> {
  const name = 'Ride the valley line';
  const uploadId = await uploadFootage(editor, {
    art: { scene: 'train', palette: 'jade', seed: name },
    seconds: 6,
    signal,
  });
  await editor.call(adsApi.create, { body: { name, uploadId } });
}

/** Something in Continue watching and in each tab of My that needs no purchase. */
async function addHistory({ call }: Caller): Promise<void> {
  const { rows } = await call(browseApi.home);
  for (const { id: titleId, name } of rows.flatMap(({ titles }) => titles.slice(0, 1))) {
    const { access, upNext } = await call(browseApi.title, { params: { titleId } });
    await call(libraryApi.setLike, { params: { titleId }, body: { liked: true } });
    if (access !== 'allowed' || !upNext) continue;
    const episodeId = upNext.id;
    await call(libraryApi.saveProgress, { params: { episodeId }, body: { positionSec: 24, ageMs: 0 } });
    await call(clipsApi.create, { body: { episodeId, name: `${name} 명장면`, startSec: 20, endSec: 32 } });
  }
}
