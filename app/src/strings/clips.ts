import type { clipsErrors } from '@movietv/domain/clips/errors';
import { MAX_CLIP_SEC, MAX_CLIPS, MIN_CLIP_SEC } from '@movietv/domain/clips/rules';
import { MINUTE_SEC } from '@movietv/domain/time';
import type { Phrases } from './phrases';

export const clips = {} as const satisfies Phrases;

export const clipsRefusals: Phrases<keyof typeof clipsErrors> = {
  clip_too_short: {
    en: `A clip must be at least ${MIN_CLIP_SEC} seconds long.`,
    ko: `클립은 ${MIN_CLIP_SEC}초 이상이어야 해요.`,
  },
  clip_too_long: {
    en: `A clip can be up to ${MAX_CLIP_SEC / MINUTE_SEC} minutes long.`,
    ko: `클립은 ${MAX_CLIP_SEC / MINUTE_SEC}분까지 만들 수 있어요.`,
  },
  clip_outside_video: {
    en: 'Both marks must be inside the video.',
    ko: '시작과 끝은 영상 안에 있어야 해요.',
  },
  too_many_clips: {
    en: `You can keep ${MAX_CLIPS} clips. Delete one in My Clips to make room.`,
    ko: `클립은 ${MAX_CLIPS}개까지 보관할 수 있어요. 마이 클립에서 하나를 삭제해 주세요.`,
  },
};
