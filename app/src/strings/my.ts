import type { Phrases } from './phrases';

export const my = {
  profile: { en: 'Profile', ko: '프로필' },
  liked: { en: 'Liked', ko: '찜' },
  purchased: { en: 'Purchased', ko: '구매' },
  watched: { en: 'Watched', ko: '시청 내역' },
  clips: { en: 'My Clips', ko: '마이 클립' },
  noLikes: { en: 'Nothing liked yet', ko: '아직 찜한 작품이 없어요' },
  noLikesHint: { en: 'Tap Like on a title to keep it here.', ko: '마음에 드는 작품을 찜하면 여기에 모여요.' },
  noPurchases: { en: 'No films bought yet', ko: '아직 구매한 영화가 없어요' },
  noPurchasesHint: {
    en: 'A new release that you buy stays here, and plays without a pass.',
    ko: '구매한 최신 영화는 이용권 없이도 언제든 볼 수 있어요.',
  },
  nothingWatched: { en: 'Nothing watched yet', ko: '아직 시청한 작품이 없어요' },
  nothingWatchedHint: {
    en: 'What you watch is listed here, with the place where you stopped.',
    ko: '시청한 작품과 멈춘 위치를 여기에서 볼 수 있어요.',
  },
  findSomething: { en: 'Find something to watch', ko: '볼 만한 작품 찾기' },
  seeNewFilms: { en: 'See new films', ko: '최신 영화 보기' },
  boughtOn: { en: 'Bought on {{date}}', ko: '{{date}} 구매' },
} as const satisfies Phrases;
