import type { subtitleErrors } from '@movietv/domain/media/subtitle-errors';
import type { Phrases } from './phrases';

export const subtitleRefusals: Phrases<keyof typeof subtitleErrors> = {
  subtitle_unreadable: {
    en: '{{fileName}} is not a subtitle file. Use SRT, WebVTT, ASS or SMI.',
    ko: '{{fileName}} 파일은 자막이 아니에요. SRT, WebVTT, ASS, SMI 파일을 올려 주세요.',
  },
  subtitle_empty: {
    en: '{{fileName}} holds no text to show.',
    ko: '{{fileName}} 파일에 표시할 자막이 없어요.',
  },
  subtitle_bad_time: {
    en: 'Line {{line}} of {{fileName}} has a time that cannot be read, or that ends before it starts.',
    ko: '{{fileName}} 파일 {{line}}번째 줄의 시간을 읽을 수 없거나, 끝이 시작보다 앞서요.',
  },
};
