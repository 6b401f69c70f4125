import type { Phrases } from './phrases';

export const uploads = {
  waiting: { en: 'Waiting to upload', ko: '업로드 대기 중' },
  sending: { en: 'Uploading {{percent}}%', ko: '업로드 중 {{percent}}%' },
  failed: { en: 'Upload stopped', ko: '업로드 중단됨' },
  cancel: { en: 'Cancel the upload of {{name}}', ko: '{{name}} 업로드 취소' },
} as const satisfies Phrases;
