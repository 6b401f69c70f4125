import { expect, test } from 'vitest';
import { thumbnailAt } from './thumbnails';

const sheets = { intervalSec: 2, count: 30, columns: 5, rows: 4, tileWidth: 240, tileHeight: 136 };

test.for([
  [-3, 0, 0, 0],
  [2.9, 0, 240, 0],
  [11.2, 0, 240, 136],
  [40, 1, 0, 0],
  [999, 1, 960, 136],
])('second %d is on sheet %i at %i, %i', ([second, sheet, left, top]) => {
  const file = `thumbnails-${sheet}.jpg`;
  expect(thumbnailAt(sheets, second)).toEqual({ file, left, top, width: 240, height: 136 });
});
