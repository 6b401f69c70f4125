import type { playbackErrors } from '@movietv/domain/playback/errors';
import type { Phrases } from './phrases';

export const playbackRefusals: Phrases<keyof typeof playbackErrors> = {
  signature_refused: {
    en: 'This playback has ended. Start it again.',
    ko: '재생이 만료됐어요. 다시 재생해 주세요.',
  },
  channel_off_air: { en: 'This channel is off air.', ko: '지금은 방송 중이 아니에요.' },
  preview_not_ready: {
    en: 'The preview appears once the first part of the video is encoded.',
    ko: '영상의 첫 부분이 인코딩되면 미리 볼 수 있어요.',
  },
};
