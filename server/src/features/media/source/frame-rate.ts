import type { Stream } from './probe';

const USUAL_RATES = [24000 / 1001, 24, 25, 30000 / 1001, 30, 50, 60000 / 1001, 60];
const MAX_RATE = 60;

type DeclaredRates = Pick<Stream, 'r_frame_rate' | 'avg_frame_rate'>;

const isNear = (a: number, b: number): boolean => Math.abs(a / b - 1) < 0.01;

/** The one steady rate at which a video is shown: its own if it has one, or else a usual one that fits. */
export function steadyFrameRate(declared: DeclaredRates, frameTimes: number[]): number {
  const { r_frame_rate: base, avg_frame_rate: average } = declared;
  // An interlaced stream's base rate counts fields.
  const own = [base, base / 2].find((rate) => rate >= 1 && rate <= 4 * MAX_RATE && isNear(rate, average));
  if (own) return own / Math.ceil(own / (MAX_RATE + 0.5));

  const times = Float64Array.from(frameTimes).sort();
  const gaps = times.subarray(1).map((time, before) => time - (times[before] ?? 0));
  // A screen recording rests most of the time, so its busiest quarter decides.
  const busyRate = Math.min(MAX_RATE, 1 / (gaps.sort()[Math.floor(gaps.length / 4)] ?? 1));
  const distance = (rate: number): number => Math.abs(rate - busyRate);
  return USUAL_RATES.reduce((best, rate) => (distance(rate) < distance(best) ? rate : best));
}
