import type { Phrases } from './phrases';

export const editor = {
  badge: { en: 'Editor', ko: '편집자' },
  sections: { en: 'Editor sections', ko: '편집자 메뉴' },
  leave: { en: 'Back to the app', ko: '앱으로 돌아가기' },
  titles: { en: 'Titles', ko: '작품' },
  channels: { en: 'Channels', ko: '채널' },
  ads: { en: 'Ads', ko: '광고' },
  pass: { en: 'Pass', ko: '이용권' },
  moderation: { en: 'Moderation', ko: '채팅 관리' },
  deletions: { en: 'Deletions', ko: '삭제 요청' },
  preview: { en: 'Preview', ko: '미리 보기' },
  noneFoundHint: { en: 'Try a part of the name.', ko: '이름의 일부로 검색해 보세요.' },
} as const satisfies Phrases;
