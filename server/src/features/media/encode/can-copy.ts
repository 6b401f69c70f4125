import { HOUR_SEC } from '@movietv/domain/time';
import type { Size, Source } from '../source/inspect';
import { isHdr, isInterlaced, rotationOf } from '../source/probe';
import { rateLimit } from './ladder';

const PROFILES = ['Constrained Baseline', 'Main', 'High'];
const MAX_LEVEL = 42;
const MAX_GOP_SEC = 4;
const MAX_LATE_START_SEC = 0.045;

/** How far above an encoded rung's limit a copied one's bit rate may be. */
const RATE_ALLOWANCE = 2.5;

/** The times of a copy's cuts travel in one argument, which Linux holds to 128 KiB. */
const MAX_COPY_SEC = 6 * HOUR_SEC;

/** Whether the source's video can be the top rung as it is. Broadcast streams change midway, so they never can. */
export function canCopy(source: Source, top: Size): boolean {
  const { container, hasFlaws, seconds, picture, frameRate } = source;
  return (
    /^(mov|matroska),/.test(container) &&
    !hasFlaws &&
    seconds <= MAX_COPY_SEC &&
    (picture.bytes * 8) / seconds <= RATE_ALLOWANCE * rateLimit(top, frameRate) &&
    playsEverywhere(source, top) &&
    isSteady(source) &&
    hasShortClosedGops(source)
  );
}

const playsEverywhere = ({ picture }: Source, top: Size): boolean =>
  picture.codec_name === 'h264' &&
  PROFILES.includes(picture.profile) &&
  picture.level <= MAX_LEVEL &&
  picture.pix_fmt === 'yuv420p' &&
  picture.color_range !== 'pc' &&
  picture.color_primaries !== 'bt2020' &&
  picture.width === top.width &&
  picture.height === top.height &&
  rotationOf(picture) === undefined &&
  !isInterlaced(picture) &&
  !isHdr(picture);

/** Every frame is shown, one after another at the frame rate, from the video's start to its end. */
function isSteady({ picture, frameRate, seconds }: Source): boolean {
  const { start, end, packets, frameTimes } = picture;
  const isOnBeat = (time: number, frame: number): boolean =>
    Math.abs((time - start) * frameRate - frame) < 0.25;
  return (
    start >= 0 &&
    start <= MAX_LATE_START_SEC &&
    end === seconds &&
    packets === frameTimes.length &&
    Float64Array.from(frameTimes).sort().every(isOnBeat)
  );
}

function hasShortClosedGops({ picture, frameRate }: Source): boolean {
  const { keyframes, idrFrames, packets } = picture;
  const maxFrames = Math.round(MAX_GOP_SEC * frameRate);
  return (
    keyframes[0] === 0 &&
    keyframes.length === idrFrames &&
    keyframes.every((frame, gop) => (keyframes[gop + 1] ?? packets) - frame <= maxFrames)
  );
}
