import type { mediaErrors } from '@movietv/domain/media/errors';
import type { Phrases } from './phrases';
import { subtitleRefusals } from './subtitles';

export const mediaRefusals: Phrases<keyof typeof mediaErrors> = {
  ...subtitleRefusals,
  video_unreadable: {
    en: 'This file is not a video. Choose one such as an MP4, MOV, MKV or TS.',
    ko: '영상 파일이 아니에요. MP4, MOV, MKV, TS 같은 파일을 선택해 주세요.',
  },
  video_is_playlist: {
    en: 'This file is a playlist that points to other files. Upload the video itself.',
    ko: '다른 파일을 가리키는 재생목록이에요. 영상 파일을 직접 올려 주세요.',
  },
  video_is_sound: {
    en: 'This file has sound but no moving picture. Choose a video.',
    ko: '소리만 있고 화면이 없는 파일이에요. 영상을 선택해 주세요.',
  },
  video_is_image: {
    en: 'This file is a still image. Choose a video.',
    ko: '정지 이미지 파일이에요. 영상을 선택해 주세요.',
  },
  video_truncated: {
    en: 'This video is cut short: the end of the file is missing. Copy or export it again.',
    ko: '파일 끝부분이 잘린 영상이에요. 다시 복사하거나 내보낸 뒤 올려 주세요.',
  },
  video_damaged: {
    en: 'This video cannot be decoded: it is damaged, copy-protected or in an unknown codec. Export it again.',
    ko: '손상됐거나, 복제 방지가 걸려 있거나, 지원하지 않는 코덱이라 읽을 수 없어요. 다시 내보낸 뒤 올려 주세요.',
  },
  video_too_long: {
    en: 'This video lasts {{seconds}} seconds, and the limit is {{maxSeconds}}. Upload a shorter one.',
    ko: '{{seconds}}초 길이의 영상이에요. {{maxSeconds}}초 이하로 올려 주세요.',
  },
  video_source_gone: {
    en: 'The original file is no longer on the server. Upload it again.',
    ko: '서버에 원본 파일이 없어요. 다시 올려 주세요.',
  },
  video_disk_full: {
    en: 'The server’s disk is full. Try again once space has been freed.',
    ko: '서버 디스크가 가득 찼어요. 공간을 확보한 뒤 다시 시도해 주세요.',
  },
  video_encoder_failed: {
    en: 'Encoding stopped because of a problem on the server. Try again.',
    ko: '서버 문제로 인코딩이 중단됐어요. 다시 시도해 주세요.',
  },
  upload_incomplete: {
    en: 'The upload is unfinished, expired or already used. Upload the file again.',
    ko: '업로드가 끝나지 않았거나, 만료됐거나, 이미 사용됐어요. 파일을 다시 올려 주세요.',
  },
  image_unreadable: {
    en: 'This file is damaged or is not an image. Choose a JPEG, PNG, WebP or HEIC.',
    ko: '손상됐거나 이미지가 아닌 파일이에요. JPEG, PNG, WebP, HEIC 파일을 선택해 주세요.',
  },
  image_too_many_pixels: {
    en: 'This image is too large at {{width}} × {{height}} pixels. The limit is {{megapixels}} megapixels.',
    ko: '이미지가 너무 커요({{width}} × {{height}}픽셀). {{megapixels}}메가픽셀까지 올릴 수 있어요.',
  },
};
