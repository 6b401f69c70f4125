import type { Marks } from '@movietv/domain/clips/rules';
import { endOf } from '@/player/core/programme';
import type { PlayerState } from '@/player/core/state';

export type Mark = keyof Marks;

const FIRST_LENGTH_SEC = 15;
const SHORTEST_STRETCH_SEC = 60;

const clamp = (value: number, least: number, most: number): number => Math.max(least, Math.min(most, value));

function spanFrom(startSec: number, lengthSec: number, durationSec: number): Marks {
  const start = clamp(startSec, 0, durationSec - lengthSec);
  return { startSec: start, endSec: Math.min(start + lengthSec, durationSec) };
}

/** Marks are whole seconds, and so is the playhead. */
export const playheadSec = ({ range, positionSec }: PlayerState): number =>
  Math.min(range ? endOf(range) : 0, Math.round(positionSec));

export const firstMarks = (positionSec: number, durationSec: number): Marks =>
  spanFrom(positionSec, FIRST_LENGTH_SEC, durationSec);

/** A mark that is dragged stops short of the other. */
export function dragMark(
  { startSec, endSec }: Marks,
  mark: Mark,
  second: number,
  durationSec: number,
): Marks {
  return mark === 'startSec'
    ? { startSec: clamp(second, 0, endSec - 1), endSec }
    : { startSec, endSec: clamp(second, startSec + 1, durationSec) };
}

/** A mark that is set beyond the other takes the other along. */
export function setMark(marks: Marks, mark: Mark, second: number, durationSec: number): Marks {
  const lengthSec = marks.endSec - marks.startSec;
  const room = { ...marks };
  if (mark === 'startSec' && second >= marks.endSec) room.endSec = Math.min(second + lengthSec, durationSec);
  if (mark === 'endSec' && second <= marks.startSec) room.startSec = Math.max(second - lengthSec, 0);
  return dragMark(room, mark, second, durationSec);
}

/** What the filmstrip shows: the clip in its middle third, zoomed out as far as it takes to hold the playhead. */
export function stretchAround({ startSec, endSec }: Marks, positionSec: number, durationSec: number): Marks {
  const middle = (startSec + endSec) / 2;
  for (let length = Math.max(SHORTEST_STRETCH_SEC, 3 * (endSec - startSec)); ; length *= 2) {
    const stretch = spanFrom(middle - length / 2, length, durationSec);
    if (length >= durationSec || (stretch.startSec <= positionSec && positionSec <= stretch.endSec))
      return stretch;
  }
}
