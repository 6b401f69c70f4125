import type { Phrases } from './phrases';

export const ads = {
  choose: { en: 'Choose videos of up to {{limit}} s', ko: '{{limit}}초 이하의 영상 선택' },
  drop: {
    en: 'Drop videos of up to {{limit}} s here',
    ko: '{{limit}}초 이하의 영상을 여기에 끌어다 놓으세요',
  },
  search: { en: 'Search ads', ko: '광고 검색' },
  none: { en: 'No ads yet', ko: '아직 광고가 없어요' },
  noneHint: {
    en: 'Add a video. Viewers without the pass see one ad before a trailer or a film they bought.',
    ko: '영상을 올려 보세요. 이용권이 없는 시청자에게 예고편과 구매한 영화 앞에 한 편씩 보여요.',
  },
  running: { en: 'Show {{name}} to viewers', ko: '{{name}} 노출' },
  plays_one: { en: '{{count}} play', ko: '{{count}}회 재생' },
  plays_other: { en: '{{count, number}} plays', ko: '{{count, number}}회 재생' },
  deleteMessage: {
    en: 'The ad, its video and its play count will be deleted. To only stop showing it, switch it off.',
    ko: '광고와 영상, 재생 수가 모두 삭제돼요. 노출만 멈추려면 스위치를 꺼 주세요.',
  },
} as const satisfies Phrases;
