import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dragMark, firstMarks, setMark, stretchAround } from './marking';

const move = fc.tuple(fc.constantFrom(dragMark, setMark), fc.constantFrom('startSec', 'endSec'), fc.nat());

test('however marks are moved, they stay in order, and the filmstrip holds them and the playhead', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 8000 }),
      fc.nat(),
      fc.array(move),
      (durationSec, opening, moves) => {
        let marks = firstMarks(opening % (durationSec + 1), durationSec);
        for (const [moveMark, mark, place] of moves) {
          const second = place % (durationSec + 1);
          const shown = stretchAround(marks, second, durationSec);
          const inOrder = [
            0,
            shown.startSec,
            Math.min(marks.startSec, second),
            Math.max(marks.endSec, second),
            shown.endSec,
            durationSec,
          ];
          expect(inOrder).toEqual([...inOrder].sort((a, b) => a - b));

          marks = moveMark(marks, mark, second, durationSec);
          expect(marks.startSec).toBeLessThan(marks.endSec);
        }
      },
    ),
  );
});

test('a mark set beyond the other takes it along, and a dragged one stops short of it', () => {
  const marks = { startSec: 100, endSec: 120 };
  expect(setMark(marks, 'startSec', 300, 3000)).toEqual({ startSec: 300, endSec: 320 });
  expect(setMark(marks, 'endSec', 50, 3000)).toEqual({ startSec: 30, endSec: 50 });
  expect(setMark(marks, 'endSec', 102, 3000)).toEqual({ startSec: 100, endSec: 102 });
  expect(dragMark(marks, 'startSec', 300, 3000)).toEqual({ startSec: 119, endSec: 120 });
});
