import type { commonErrors } from '@movietv/domain/errors';
import type { Phrases } from './phrases';

export const common = {
  back: { en: 'Back', ko: '뒤로' },
  cancel: { en: 'Cancel', ko: '취소' },
  close: { en: 'Close', ko: '닫기' },
  delete: { en: 'Delete', ko: '삭제' },
  remove: { en: 'Remove', ko: '삭제' },
  options: { en: 'Options for {{name}}', ko: '{{name}} 더 보기' },
  rename: { en: 'Rename', ko: '이름 바꾸기' },
  name: { en: 'Name', ko: '이름' },
  retry: { en: 'Retry', ko: '다시 시도' },
  save: { en: 'Save', ko: '저장' },
  saved: { en: 'Saved', ko: '저장했어요' },
  loading: { en: 'Loading', ko: '불러오는 중' },
  offline: { en: 'You are offline', ko: '오프라인 상태예요' },
  noConnection: { en: 'No connection', ko: '연결할 수 없어요' },
  offlineHint: { en: 'This will load when you are connected again.', ko: '다시 연결되면 바로 불러올게요.' },
  loadFailed: { en: 'This could not be loaded', ko: '불러오지 못했어요' },
  missing: { en: 'This is not available', ko: '찾을 수 없어요' },
  crashed: { en: 'This screen stopped working', ko: '화면에 문제가 생겼어요' },
  crashedHint: { en: 'Try it again, or go back to Home.', ko: '다시 시도하거나 홈으로 돌아가세요.' },
  goBack: { en: 'Go back', ko: '돌아가기' },
  goHome: { en: 'Go to Home', ko: '홈으로 가기' },
  discardTitle: { en: 'Discard your changes?', ko: '저장하지 않고 나갈까요?' },
  discardBody: { en: 'What you typed has not been saved.', ko: '입력한 내용이 아직 저장되지 않았어요.' },
  discard: { en: 'Discard', ko: '나가기' },
  episode: { en: 'E{{number}}', ko: '{{number}}화' },
  hours: { en: '{{count}} h', ko: '{{count}}시간' },
  minutes: { en: '{{count}} min', ko: '{{count}}분' },
  seconds: { en: '{{count}} s', ko: '{{count}}초' },
} as const satisfies Phrases;

export const tabs = {
  home: { en: 'Home', ko: '홈' },
  live: { en: 'Live', ko: '라이브' },
  search: { en: 'Search', ko: '검색' },
  my: { en: 'My', ko: '마이' },
} as const satisfies Phrases;

export const kind = {
  movie: { en: 'Movie', ko: '영화' },
  series: { en: 'Series', ko: '시리즈' },
  entertainment: { en: 'Entertainment', ko: '예능' },
  sports: { en: 'Sports', ko: '스포츠' },
} as const satisfies Phrases;

export const field = {
  required: { en: 'Fill this in', ko: '입력해 주세요' },
  invalid: { en: 'Check this value', ko: '입력한 값을 확인해 주세요' },
  number: { en: 'Enter a number', ko: '숫자를 입력해 주세요' },
  wholeNumber: { en: 'Enter a whole number', ko: '정수를 입력해 주세요' },
  tooShort: { en: 'Use at least {{limit}} characters', ko: '{{limit}}자 이상 입력해 주세요' },
  tooLong: { en: 'Use at most {{limit}} characters', ko: '{{limit}}자까지 입력할 수 있어요' },
  tooSmall: { en: 'Enter {{limit}} or more', ko: '{{limit}} 이상으로 입력해 주세요' },
  tooBig: { en: 'Enter {{limit}} or less', ko: '{{limit}} 이하로 입력해 주세요' },
} as const satisfies Phrases;

export const commonRefusals: Phrases<keyof typeof commonErrors> = {
  invalid_input: { en: 'Something you entered was not accepted.', ko: '입력한 내용을 다시 확인해 주세요.' },
  sign_in_required: { en: 'Sign in again to go on.', ko: '다시 로그인해 주세요.' },
  forbidden: { en: 'This account may not do that.', ko: '이 계정에는 권한이 없어요.' },
  not_found: { en: 'It may have been removed.', ko: '삭제됐거나 더 이상 제공되지 않아요.' },
  too_large: { en: 'That file is too large.', ko: '파일이 너무 커요.' },
  too_many_requests: {
    en: 'Too many requests. Try again shortly.',
    ko: '요청이 너무 많아요. 잠시 후 다시 시도해 주세요.',
  },
  server_error: { en: 'Something went wrong. Please try again.', ko: '문제가 생겼어요. 다시 시도해 주세요.' },
  unreachable: {
    en: 'MovieTV cannot be reached. Check your connection.',
    ko: 'MovieTV에 연결할 수 없어요. 네트워크를 확인해 주세요.',
  },
  edit_conflict: {
    en: 'Not saved: another editor changed this first. Check their change, then try again.',
    ko: '다른 편집자가 먼저 바꿔서 저장하지 않았어요. 바뀐 내용을 확인하고 다시 시도해 주세요.',
  },
  storage_full: { en: 'The server has run out of disk space.', ko: '서버의 저장 공간이 부족해요.' },
};
