import type { liveErrors } from '@movietv/domain/live/errors';
import type { Phrases } from './phrases';

export const live = {
  badge: { en: 'LIVE', ko: 'LIVE' },
  broadcast: { en: 'Live broadcast', ko: '실시간 방송' },
  progress: { en: 'How far the programme has run', ko: '방송 진행률' },
  next: { en: 'Next {{time}} {{title}}', ko: '다음 {{time}} {{title}}' },
  backToLive: { en: 'Back to live', ko: '실시간 보기' },
  watching: { en: '{{viewers}} watching', ko: '{{viewers}}명 시청 중' },
  empty: { en: 'No channel is live', ko: '방송 중인 채널이 없어요' },
  emptyHint: {
    en: 'Channels appear here when they go on air.',
    ko: '방송이 시작되면 여기에서 볼 수 있어요.',
  },
  offAir: { en: 'Off air', ko: '방송 준비 중' },
  offAirHint: {
    en: 'It will play as soon as the broadcast is back.',
    ko: '방송이 다시 시작되면 바로 재생할게요.',
  },
} as const satisfies Phrases;

export const liveRefusals: Phrases<keyof typeof liveErrors> = {
  address_invalid: {
    en: 'Enter an address that starts with https:// or http://',
    ko: 'https:// 또는 http://로 시작하는 주소를 입력해 주세요',
  },
  address_private: {
    en: 'That address leads to a private network. Ask the operator to list its host.',
    ko: '내부 네트워크로 연결되는 주소예요. 운영자에게 호스트 등록을 요청해 주세요.',
  },
  address_unreachable: { en: 'Nothing answers at that address.', ko: '이 주소에서 응답이 없어요.' },
  address_failed: {
    en: 'That address answered with error {{status}}.',
    ko: '이 주소에서 {{status}} 오류가 발생했어요.',
  },
  feed_not_hls: {
    en: 'That address is not an HLS playlist (.m3u8).',
    ko: 'HLS 재생목록(.m3u8) 주소가 아니에요.',
  },
  feed_protected: {
    en: 'This feed uses DRM, which MovieTV cannot play.',
    ko: 'DRM이 적용된 피드는 재생할 수 없어요.',
  },
  feed_ended: { en: 'This feed has ended, or is a recording.', ko: '송출이 끝났거나 녹화된 영상이에요.' },
  feed_stalled: { en: 'This feed has stopped sending video.', ko: '피드에서 새 영상이 들어오지 않아요.' },
  feed_restarting: { en: 'The encoder has just restarted.', ko: '인코더가 방금 다시 시작됐어요.' },
  room_name_reserved: { en: 'Leave out the colon (:)', ko: '콜론(:)은 쓸 수 없어요' },
  too_many_channels: {
    en: 'There can be up to {{limit}} channels.',
    ko: '채널은 {{limit}}개까지 만들 수 있어요.',
  },
  guide_not_xmltv: {
    en: 'That is not an XMLTV guide (.xml or .xml.gz).',
    ko: 'XMLTV 편성표(.xml, .xml.gz)가 아니에요.',
  },
  guide_cut_short: {
    en: 'This guide is damaged or cut short. Get it again from its publisher.',
    ko: '편성표가 손상되었거나 중간에 끊겼어요. 파일을 다시 받아 주세요.',
  },
  guide_encoding: {
    en: 'The text of this guide is not in the encoding that its first line names, or UTF-8 if it names none.',
    ko: '편성표의 글자가 첫 줄에 적힌 인코딩(없으면 UTF-8)과 맞지 않아요.',
  },
  guide_bad_time: {
    en: 'This guide has a time that cannot be read: “{{value}}”. Write it like 20270107210000 +0900.',
    ko: '편성표에 읽을 수 없는 시각이 있어요: “{{value}}”. 20270107210000 +0900처럼 적어 주세요.',
  },
  guide_too_long: {
    en: 'A guide may have up to {{channels}} channels, each with up to {{programmes}} programmes.',
    ko: '편성표에는 채널 {{channels}}개, 채널마다 프로그램 {{programmes}}개까지 담을 수 있어요.',
  },
  guide_empty: {
    en: 'This guide has no programmes for the channel.',
    ko: '편성표에 이 채널의 프로그램이 없어요.',
  },
  guide_outdated: {
    en: 'Every programme in this guide is already over.',
    ko: '이미 모든 방송이 끝난 편성표예요.',
  },
};
