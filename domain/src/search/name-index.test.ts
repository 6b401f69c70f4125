import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findNames } from './find-names';
import { replaceNames } from './name-index';
import { spell } from './spelling';

const named = (id, text) => ({ id: String(id), text, ...spell(text) });
const catalogue = Array.from({ length: 8190 }, (_, id) => named(id, `part ${id * 7}`));
const whole = replaceNames([], [], catalogue);
const listed = (index) =>
  findNames(index, 'p', Infinity)
    .map(({ entry }) => entry.id + entry.text)
    .join();

test('an index finds the same, in the same order, however it came to hold its names', () => {
  const change = fc.tuple(fc.nat(9000), fc.array(fc.nat(99_999), { maxLength: 4 }));
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      let [index, entries] = [whole, catalogue];
      for (const [id, numbers] of changes) {
        const added = numbers.map((number) => named(id, `part ${number}`));
        index = replaceNames(index, [String(id)], added);
        entries = entries.filter((entry) => entry.id !== String(id)).concat(added);
      }
      expect(listed(index)).toBe(listed(replaceNames([], [], entries)));
    }),
    { numRuns: 15 },
  );
  expect(findNames(whole, 't', Infinity)).toHaveLength(catalogue.length);
});

test('a new name indexes only the blocks that it leaves and joins, and a full one splits', () => {
  const renamed = replaceNames(whole, ['0'], [named(0, 'The longest name of all')]);
  expect(renamed.map((block) => whole.includes(block))).toEqual([false, true, true, false, false]);
});
