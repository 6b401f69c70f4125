import { Directory, File, Paths } from 'expo-file-system';
import fc from 'fast-check';
import { deviceFolder } from './device-folder';
import { openFileCache } from './file-cache';

const CAP = 1000;

const directory = new Directory(Paths.cache, 'test');
const open = () => openFileCache(deviceFolder('test'), CAP);
const urlOf = (name) => `https://movietv.test/${name}`;
const filesKept = () => directory.list().filter(({ name }) => name !== 'order.json');
const namesKept = () =>
  filesKept()
    .map(({ name }) => name)
    .sort();

/** A file called `a300` has 300 bytes. */
async function serve(url, file) {
  await file.write(new Uint8Array(Number(/\d+$/.exec(url)[0])));
  return file;
}

async function show(cache, ...names) {
  for (const name of names) await cache.get(urlOf(name));
}

function emptyCaches() {
  if (directory.exists) directory.delete();
}

const download = jest.spyOn(File, 'downloadFileAsync');

beforeEach(() => {
  jest.useFakeTimers().clearAllTimers();
  download.mockReset().mockImplementation(serve);
  emptyCaches();
});

test('it holds exactly the most recently used files that fit under the cap, across restarts', async () => {
  const step = fc.constantFrom('a100', 'b200', 'c300', 'd400', 'e500', 'restart');
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    jest.clearAllTimers();
    emptyCaches();
    let cache = open();
    let expected = [];
    for (const name of steps) {
      if (name === 'restart') {
        await jest.runAllTimersAsync();
        cache = open();
        continue;
      }
      download.mockClear();
      await show(cache, name);
      expect(download).toHaveBeenCalledTimes(expected.includes(name) ? 0 : 1);
      expected = [...expected.filter((other) => other !== name), name];
      while (expected.reduce((sum, kept) => sum + Number(kept.slice(1)), 0) > CAP) expected.shift();
      expect(namesKept()).toEqual([...expected].sort());
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('files that a killed app never recorded still count towards the cap', async () => {
  await show(open(), 'a400', 'b400');
  await new File(directory, 'order.json').write('[["a4');
  await show(open(), 'b400', 'c400');
  expect(namesKept()).toEqual(['b400', 'c400']);
});

test.each([
  ['a file', () => new File(directory, 'a400').delete()],
  ['the whole folder', emptyCaches],
])('an image is fetched again after the system removed %s', async (_, removeIt) => {
  const cache = open();
  await show(cache, 'a400');
  removeIt();
  expect(cache.peek(urlOf('a400'))).toBeUndefined();
  expect(new File(await cache.get(urlOf('a400'))).size).toBe(400);
});

test('a download that broke off is never shown, and leaves nothing behind', async () => {
  download.mockImplementationOnce((url, file) =>
    serve(url, file).then(() => Promise.reject(new Error('Cut'))),
  );
  const cache = open();
  await expect(cache.get(urlOf('a400'))).rejects.toThrow('Cut');
  expect([cache.peek(urlOf('a400')), namesKept()]).toEqual([undefined, []]);
});

test('cards that want one image share its download', async () => {
  const cache = open();
  await Promise.all([show(cache, 'a400'), show(cache, 'a400')]);
  expect(download).toHaveBeenCalledTimes(1);
});

test('clearing also takes a download that ends afterwards', async () => {
  const cache = open();
  await show(cache, 'a100');
  const late = show(cache, 'b100');
  cache.clear();
  await late;
  expect(namesKept()).toEqual([]);
});
