import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { expect } from 'vitest';
import { test } from '../../../test/support/api-test';
import { sampleVideo } from '../../../test/support/films';

function runImport({ services }, path) {
  const { DATABASE_URL, MEDIA_DIR } = services.settings;
  const options = { env: { DATABASE_URL, MEDIA_DIR }, reject: false };
  return execa('npm', ['run', '-s', 'admin', '--', 'import', path, '--json'], options);
}

test.concurrent(
  'a folder becomes a draft series in natural order, with its subtitles',
  async ({ server }) => {
    const { MEDIA_DIR } = server.services.settings;
    const folder = join(MEDIA_DIR, '항구의 불빛 100%');
    await mkdir(join(folder, 'Subs'), { recursive: true });
    for (const name of ['10화.mp4', '2화.mp4']) await copyFile(await sampleVideo(), join(folder, name));
    await writeFile(join(folder, 'Subs/2화.en.srt'), '1\n00:00:01,000 --> 00:00:02,000\nHello\n');
    await writeFile(join(folder, 'notes.txt'), '');

    const { stdout, stderr, exitCode } = await runImport(server, folder);
    expect({ exitCode, stderr }).toEqual({
      exitCode: 0,
      stderr: expect.stringMatching(/notes\.txt.*2화\.en\.srt: English, 1 cue\n {2}Hello.*10화\.mp4: 100%/s),
    });
    const { titleId, episodeId, master } = JSON.parse(stdout);
    const title = await server.db
      .selectFrom('titles')
      .selectAll()
      .where('id', '=', titleId)
      .executeTakeFirst();
    expect(title).toMatchObject({
      name: '항구의 불빛 100%',
      kind: 'series',
      published: false,
      readyEpisodes: 2,
    });
    const episodes = server.db
      .selectFrom('episodes')
      .selectAll()
      .where('titleId', '=', titleId)
      .orderBy('number');
    expect(await episodes.execute()).toMatchObject([
      { id: episodeId, number: 2, name: '2화' },
      { number: 10, name: '10화' },
    ]);
    expect(await readFile(join(MEDIA_DIR, master), 'utf8')).toContain('NAME="English"');
  },
);

test.concurrent('a file that is no video gets one sentence, and leaves no title', async ({ server }) => {
  const path = join(server.services.settings.MEDIA_DIR, 'notes.mp4');
  await writeFile(path, 'These are notes.');
  const { stdout, stderr, exitCode } = await runImport(server, path);
  expect([exitCode, stdout, stderr.split('\n').at(-1)]).toEqual([1, '', 'notes.mp4 is not a video.']);
  expect(await server.db.selectFrom('titles').selectAll().where('name', '=', 'notes').execute()).toEqual([]);
});
