import type { Phrases } from './phrases';

export const uploads = {
  fromLibrary: { en: 'Photo Library', ko: '사진 보관함' },
  fromFiles: { en: 'Files', ko: '파일' },
  notOpened: {
    en: 'The file could not be opened. Check that the device has room for it.',
    ko: '파일을 열지 못했어요. 기기의 저장 공간을 확인해 주세요.',
  },
  waiting: { en: 'Waiting to upload', ko: '업로드 대기 중' },
  sending: { en: 'Uploading {{percent}}%', ko: '업로드 중 {{percent}}%' },
  failed: { en: 'Upload stopped', ko: '업로드 중단됨' },
  cancel: { en: 'Cancel the upload of {{name}}', ko: '{{name}} 업로드 취소' },
  video_queued: { en: 'Waiting to encode', ko: '인코딩 대기 중' },
  video_encoding: { en: 'Encoding {{percent}}%', ko: '인코딩 중 {{percent}}%' },
  video_ready: { en: 'Ready', ko: '준비 완료' },
  video_failed: { en: 'Failed', ko: '실패' },
  playableAt: { en: 'Playable at {{quality}}p', ko: '{{quality}}p로 미리 볼 수 있어요' },
  timeLeft: { en: 'about {{time}} left', ko: '약 {{time}} 남음' },
  moreStopped: { en: '{{count}} more stopped', ko: '{{count}}개 중단됨' },
  moreWaiting: { en: '{{count}} more to go', ko: '{{count}}개 더 남음' },
} as const satisfies Phrases;
