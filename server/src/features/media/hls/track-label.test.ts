import fc from 'fast-check';
import { expect, test } from 'vitest';
import { labelTrack } from './track-label';

test.for([
  [{ language: 'fre' }, { name: 'Français', language: 'fr' }],
  [{ language: 'und' }, { name: 'Audio', language: null }],
  [
    { language: 'not a tag', name: ' The "long"\ncut ' },
    { name: "The 'long' cut", language: null },
  ],
])('%o is labelled %o', ([hints, label]) => {
  expect(labelTrack(hints, 'Audio', [])).toEqual(label);
});

test('no label can leave its quotes in a playlist, or repeat another', () => {
  const text = fc.string({
    unit: fc.constantFrom('"', '\n', '\r', '\0', '{', '$', ',', ' ', 'k', 'o', '-', '한'),
  });
  fc.assert(
    fc.property(fc.record({ name: text, language: text }), (hints) => {
      const first = labelTrack(hints, 'Audio', []);
      expect(`${first.name} ${first.language}`).not.toMatch(/["\p{Cc}]|\{\$/u);
      expect(labelTrack(hints, 'Audio', [first]).name).not.toBe(first.name);
    }),
  );
});
