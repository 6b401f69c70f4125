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
  noneFound: { en: 'Nothing matches “{{q}}”', ko: '“{{q}}” 검색 결과가 없어요' },
  noneFoundHint: {
    en: 'Check the spelling, or try fewer letters.',
    ko: '철자를 확인하거나 검색어를 줄여 보세요.',
  },
  removePicture: { en: 'Remove the picture', ko: '이미지 삭제' },
  theySaved: {
    en: '{{field}}, as the other editor saved it: {{value}}',
    ko: '다른 편집자가 저장한 {{field}}: {{value}}',
  },
  useTheirs: { en: 'Use theirs', ko: '이 값 사용' },
  nothing: { en: 'empty', ko: '비어 있음' },
  anotherPicture: { en: 'a different picture', ko: '다른 이미지' },
} as const satisfies Phrases;
