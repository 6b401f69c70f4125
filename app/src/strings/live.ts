import type { liveErrors } from '@movietv/domain/live/errors';
import type { Phrases } from './phrases';

export const live = {
  badge: { en: 'LIVE', ko: 'LIVE' },
  broadcast: { en: 'Live broadcast', ko: '실시간 방송' },
  progress: { en: 'How far the programme has run', ko: '방송 진행률' },
  next: { en: 'Next {{time}} {{title}}', ko: '다음 {{time}} {{title}}' },
} as const satisfies Phrases;

export const liveRefusals: Phrases<keyof typeof liveErrors> = {
  address_private: {
    en: 'That address leads to a private network. Ask the operator to list its host.',
    ko: '내부 네트워크로 연결되는 주소예요. 운영자에게 호스트 등록을 요청해 주세요.',
  },
  address_unreachable: { en: 'Nothing answers at that address.', ko: '이 주소에서 응답이 없어요.' },
  address_failed: {
    en: 'That address answered with error {{status}}.',
    ko: '이 주소에서 {{status}} 오류가 돌아왔어요.',
  },
  feed_not_hls: {
    en: 'That address is not an HLS playlist (.m3u8).',
    ko: 'HLS 재생목록(.m3u8) 주소가 아니에요.',
  },
  feed_protected: {
    en: 'This feed uses DRM, which MovieTV cannot play.',
    ko: 'DRM이 적용된 피드는 재생할 수 없어요.',
  },
  feed_ended: { en: 'This feed has ended, or is a recording.', ko: '송출이 끝났거나 녹화된 영상이에요.' },
  feed_stalled: { en: 'This feed has stopped sending video.', ko: '피드에서 새 영상이 들어오지 않아요.' },
  feed_restarting: { en: 'The encoder has just restarted.', ko: '인코더가 방금 다시 시작됐어요.' },
};
