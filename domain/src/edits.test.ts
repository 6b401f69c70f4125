import fc from 'fast-check';
import { expect, test } from 'vitest';
import { span } from './catalog/spans';
import { mergeEdit, theirsOf } from './edits';

const value = fc.constantFrom(null, 'a', 'b', { startSec: 1, endSec: 2 }, { startSec: 1, endSec: 3 });
const fields = fc.record({ first: value, second: value }, { noNullPrototype: true });

function attempt(...edit) {
  try {
    return { merged: mergeEdit(...edit) };
  } catch (error) {
    return { theirs: theirsOf(error) };
  }
}

test("a save holds both editors' changes, or is refused and then goes through once theirs is seen", () => {
  fc.assert(
    fc.property(fields, fields, fields, (was, present, mine) => {
      const changes = (to) => Object.entries(to).filter(([field]) => to[field] !== was[field]);
      const clash = changes(present).some(([field, theirs]) => ![was[field], theirs].includes(mine[field]));
      const merged = { ...was, ...Object.fromEntries([...changes(present), ...changes(mine)]) };

      expect(attempt(present, structuredClone({ ...mine, was }))).toEqual(
        clash ? { theirs: present } : { merged },
      );
      expect(mergeEdit(present, { ...mine, was: present })).toEqual(mine);
    }),
  );
});

test('two changes that are each sound are refused where together they are not', () => {
  const was = { startSec: 10, endSec: 50 };
  const theirs = { startSec: 40, endSec: 50 };
  expect(attempt(theirs, { ...was, endSec: 20, was }, span)).toEqual({ theirs });
});
