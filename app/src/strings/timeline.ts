import type { Phrases } from './phrases';

export const timeline = {
  timeline: { en: 'Timeline', ko: '타임라인' },
  notYet: {
    en: 'You can preview this episode and mark its moments as soon as a first version of its video plays.',
    ko: '영상을 미리 볼 수 있게 되면 바로 아티스트 구간을 표시할 수 있어요.',
  },
  back: { en: 'Back {{count}} s', ko: '{{count}}초 뒤로' },
  forward: { en: 'Forward {{count}} s', ko: '{{count}}초 앞으로' },
  zoomIn: { en: 'Zoom in', ko: '확대' },
  zoomOut: { en: 'Zoom out', ko: '축소' },
  markStart: { en: 'Mark start', ko: '시작 표시' },
  markEnd: { en: 'Mark end', ko: '끝 표시' },
  start: { en: 'Start {{time}}', ko: '시작 {{time}}' },
  end: { en: 'End {{time}}', ko: '끝 {{time}}' },
  artist: { en: 'Artist', ko: '아티스트' },
  suggestions: { en: 'Names in use', ko: '등록된 이름' },
  addMoment: { en: 'Add moment', ko: '구간 추가' },
  saveMoment: { en: 'Save moment', ko: '구간 저장' },
  saveIntro: { en: 'Set as intro', ko: '오프닝으로 지정' },
  saveCredits: { en: 'Credits start here', ko: '여기부터 엔딩' },
  marked: { en: 'Artist moments, intro and credits', ko: '아티스트 구간, 오프닝, 엔딩' },
  noMoments: {
    en: 'No artist moments yet. Mark a start and an end, then name the artist.',
    ko: '아직 아티스트 구간이 없어요. 시작과 끝을 표시하고 이름을 입력해 주세요.',
  },
  intro: { en: 'Intro', ko: '오프닝' },
  credits: { en: 'Credits', ko: '엔딩' },
  introAndCredits: { en: 'Intro, credits', ko: '오프닝·엔딩' },
  from: { en: 'From {{time}}', ko: '{{time}}부터' },
  overlaps: { en: 'Overlaps {{other}}', ko: '{{other}} 구간과 겹쳐요' },
} as const satisfies Phrases;
