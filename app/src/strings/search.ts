import type { Phrases } from './phrases';

export const search = {
  placeholder: { en: 'Titles, artists, channels', ko: '작품, 아티스트, 채널' },
  clear: { en: 'Clear', ko: '지우기' },
  kinds: { en: 'Kind', ko: '종류' },
  all: { en: 'All', ko: '전체' },
  movie: { en: 'Movies', ko: '영화' },
  recent: { en: 'Recent searches', ko: '최근 검색어' },
  forget: { en: 'Remove {{text}}', ko: '{{text}} 삭제' },
  forgetAll: { en: 'Clear all', ko: '전체 삭제' },
  start: { en: 'What would you like to watch?', ko: '무엇을 볼까요?' },
  startHint: {
    en: 'A few letters are enough, and so are Korean initials such as ㄱㅇㄷㄷ.',
    ko: '몇 글자만 입력해도 되고, ㄱㅇㄷㄷ처럼 초성으로도 찾을 수 있어요.',
  },
  noResults: { en: 'No results for “{{text}}”', ko: '‘{{text}}’ 검색 결과가 없어요' },
  noResultsHint: {
    en: 'Try fewer words, or the name of an artist.',
    ko: '검색어를 줄이거나 아티스트 이름으로 찾아보세요.',
  },
  searchAll: { en: 'Search everything', ko: '전체에서 찾기' },
  featuring: { en: 'With', ko: '출연' },
  voice: { en: 'Search by voice', ko: '음성으로 검색' },
  stopListening: { en: 'Stop listening', ko: '듣기 중지' },
  listening: { en: 'Listening…', ko: '듣고 있어요…' },
  unheard: {
    en: 'That was not understood. Try again, or type it.',
    ko: '잘 알아듣지 못했어요. 다시 말하거나 입력해 주세요.',
  },
  denied: {
    en: 'To search by voice, allow the microphone in your settings.',
    ko: '음성으로 검색하려면 설정에서 마이크를 허용해 주세요.',
  },
  unavailable: {
    en: 'Voice search is not available on this device.',
    ko: '이 기기에서는 음성 검색을 쓸 수 없어요.',
  },
} as const satisfies Phrases;
