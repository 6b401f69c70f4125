import type { Phrases } from './phrases';

export const moderation = {
  reports: { en: 'Reports', ko: '신고' },
  reportAbout: { en: 'Reported message from {{nickname}}', ko: '신고된 {{nickname}} 님의 메시지' },
  searchReports: { en: 'Search reports', ko: '신고 검색' },
  noReports: { en: 'No reports waiting', ko: '처리할 신고가 없어요' },
  noReportsHint: {
    en: 'Messages that viewers report appear here, with what was said around them.',
    ko: '시청자가 신고한 메시지가 앞뒤 대화와 함께 여기에 표시돼요.',
  },
  hide: { en: 'Hide', ko: '숨기기' },
  hideDone: { en: 'Hidden for everyone', ko: '모든 시청자에게 숨겼어요' },
  dismiss: { en: 'Dismiss', ko: '문제없음' },
  dismissDone: { en: 'Dismissed. The message stays.', ko: '메시지는 그대로 두고 신고를 닫았어요' },
  timeOut: { en: 'Time out', ko: '일시 제한' },
  timeOutTitle: { en: 'Time out {{nickname}}', ko: '{{nickname}} 님 채팅 일시 제한' },
  timeOutBody: {
    en: 'This message is hidden, and they cannot write in any room for the time you choose.',
    ko: '이 메시지를 숨기고, 선택한 시간 동안 모든 채팅방에서 글을 쓸 수 없게 해요.',
  },
  timeOutDone: { en: '{{nickname}} is timed out', ko: '{{nickname}} 님의 채팅을 일시 제한했어요' },
  ban: { en: 'Ban', ko: '영구 정지' },
  banTitle: { en: 'Ban {{nickname}} from chat?', ko: '{{nickname}} 님의 채팅을 정지할까요?' },
  banBody: {
    en: 'This message is hidden, and they cannot write in any room until an editor lifts the ban. They can still watch and read.',
    ko: '이 메시지를 숨기고, 해제할 때까지 모든 채팅방에서 글을 쓸 수 없게 해요. 시청과 채팅 읽기는 계속할 수 있어요.',
  },
  banDone: { en: '{{nickname}} is banned', ko: '{{nickname}} 님의 채팅을 정지했어요' },

  mutes: { en: 'Muted', ko: '이용 제한' },
  searchMutes: { en: 'Search viewers', ko: '닉네임 검색' },
  noMutes: { en: 'Nobody is timed out or banned', ko: '제한된 시청자가 없어요' },
  noMutesHint: {
    en: 'Time out or ban a viewer from a report, and lift it here.',
    ko: '신고 목록에서 제한한 시청자를 여기에서 해제할 수 있어요.',
  },
  timedOutUntil: { en: 'Timed out until {{time}}, {{date}}', ko: '{{date}} {{time}}까지 일시 제한' },
  bannedOn: { en: 'Banned on {{date}}', ko: '{{date}}에 영구 정지' },
  lift: { en: 'Lift', ko: '해제' },
  liftFor: { en: 'Lift for {{nickname}}', ko: '{{nickname}} 님 제한 해제' },
  liftDone: { en: '{{nickname}} can chat again', ko: '{{nickname}} 님이 다시 채팅할 수 있어요' },

  words: { en: 'Blocked words', ko: '금칙어' },
  wordsField: { en: 'Words or phrases to block', ko: '막을 단어나 문구' },
  wordsHint: {
    en: 'Separate them with commas or lines. Case and spacing make no difference.',
    ko: '쉼표나 줄바꿈으로 구분해 주세요. 대소문자와 띄어쓰기는 상관없어요.',
  },
  addWords: { en: 'Add', ko: '추가' },
  searchWords: { en: 'Search words', ko: '금칙어 검색' },
  noWords: { en: 'No blocked words', ko: '등록된 금칙어가 없어요' },
  noWordsHint: {
    en: 'A message with a word that you add is refused before anyone sees it.',
    ko: '금칙어가 들어간 메시지는 전송되지 않아요.',
  },
  removeWord: { en: 'Remove “{{word}}”', ko: '“{{word}}” 삭제' },
  removeWordBody: {
    en: 'Viewers will be able to use it again.',
    ko: '시청자가 이 단어를 다시 쓸 수 있게 돼요.',
  },
} as const satisfies Phrases;
