import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { expect, onTestFinished, test } from 'vitest';
import { readRecords } from './records';

const RECORD = JSON.stringify({ Title: '항구의 불빛', imdbID: 'tt1', imdbRating: '7,1' });

async function read(content) {
  const folder = await mkdtemp(join(tmpdir(), 'movietv-metadata-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'own.json'), content);
  return readRecords(join(folder, 'own.json'));
}

test('a rating may have a decimal comma', async () => {
  expect(await read(`[${RECORD}]`)).toMatchObject([{ rating: 7.1 }]);
});

test.each([
  ['a trailing comma', `[${RECORD},]`],
  ['a record outside an array', RECORD],
  ['CP949', iconv.encode(`[${RECORD}]`, 'cp949')],
])('%s is refused with the name of the file', async (_, content) => {
  await expect(read(content)).rejects.toThrow('own.json must be a JSON array of records, in UTF-8.');
});
