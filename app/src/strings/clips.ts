import type { clipsErrors } from '@movietv/domain/clips/errors';
import { MAX_CLIP_SEC, MAX_CLIPS, MIN_CLIP_SEC } from '@movietv/domain/clips/rules';
import { MINUTE_SEC } from '@movietv/domain/time';
import type { Phrases } from './phrases';

export const clips = {
  clip: { en: 'Clip', ko: '클립' },
  new: { en: 'New clip', ko: '새 클립' },
  startSec: { en: 'Start of the clip', ko: '클립 시작' },
  endSec: { en: 'End of the clip', ko: '클립 끝' },
  setStart: { en: 'Set start', ko: '시작 지정' },
  setEnd: { en: 'Set end', ko: '끝 지정' },
  preview: { en: 'Preview', ko: '미리 보기' },
  name: { en: 'Clip name', ko: '클립 이름' },
  suggestedName: { en: 'Clip at {{time}}', ko: '{{time}} 장면' },
  watchInFull: { en: 'Watch in full', ko: '본편 보기' },
  saved: { en: 'Saved to My Clips', ko: '마이 클립에 저장했어요' },
  kept: { en: '{{total}} of {{limit}} clips', ko: '클립 {{total}}/{{limit}}개' },
  none: { en: 'No clips yet', ko: '아직 만든 클립이 없어요' },
  noneHint: {
    en: 'While you watch, tap Clip to keep a scene here.',
    ko: '시청 중에 클립을 누르면 좋아하는 장면을 여기에 모을 수 있어요.',
  },
  pass_required: { en: 'Needs the pass to play', ko: '이용권이 있어야 볼 수 있어요' },
  purchase_required: { en: 'Buy the film to play it', ko: '영화를 구매해야 볼 수 있어요' },
  not_found: { en: 'No longer available', ko: '제공이 종료된 작품이에요' },
  deleteMessage: { en: 'This clip will be deleted for good.', ko: '삭제한 클립은 되돌릴 수 없어요.' },
} as const satisfies Phrases;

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
