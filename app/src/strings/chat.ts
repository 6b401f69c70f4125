import type { chatErrors } from '@movietv/domain/chat/errors';
import type { Phrases } from './phrases';

export const chat = {
  title: { en: 'Chat', ko: '채팅' },
  messages: { en: 'Latest in the chat', ko: '채팅 내용' },
  empty: { en: 'No messages yet. Say hello!', ko: '아직 메시지가 없어요. 먼저 인사해 보세요!' },
  newMessages: { en: 'New messages', ko: '새 메시지' },
  latest: { en: 'Latest messages', ko: '최근 메시지' },
  reconnecting: { en: 'Reconnecting to chat…', ko: '채팅에 다시 연결하는 중…' },
  message: { en: 'Message', ko: '메시지' },
  placeholder: { en: 'Say something', ko: '메시지 입력' },
  send: { en: 'Send', ko: '보내기' },
  sendIn: { en: 'Send in {{count}} s', ko: '{{count}}초 후 보내기' },
  report: { en: 'Report', ko: '신고하기' },
  reportFrom: { en: 'Report what {{nickname}} said', ko: '{{nickname}} 님의 메시지 신고' },
  reportTitle: { en: 'Report message', ko: '메시지 신고' },
  reported: { en: 'Reported. An editor will look at it.', ko: '신고했어요. 운영자가 확인할게요.' },
  reason: { en: 'Reason', ko: '신고 사유' },
  abuse: { en: 'Abuse or hate', ko: '욕설·혐오 표현' },
  sexual: { en: 'Sexual content', ko: '선정적인 내용' },
  spam: { en: 'Spam or advertising', ko: '도배·광고' },
  spoiler: { en: 'Spoiler', ko: '스포일러' },
  other: { en: 'Something else', ko: '기타' },
  block: { en: 'Block', ko: '차단' },
  blockViewer: { en: 'Block {{nickname}}', ko: '{{nickname}} 님 차단' },
  blockHint: {
    en: 'Block them, and you will not see their messages. They are not told.',
    ko: '차단하면 이 사람의 메시지가 보이지 않아요. 상대방에게는 알리지 않아요.',
  },
  blocked: { en: '{{nickname}} is blocked', ko: '{{nickname}} 님을 차단했어요' },
  blockedViewers: { en: 'Blocked viewers', ko: '차단한 시청자' },
  nobodyBlocked: { en: 'You are not blocking anyone.', ko: '차단한 시청자가 없어요.' },
  unblock: { en: 'Unblock', ko: '차단 해제' },
  unblockViewer: { en: 'Unblock {{nickname}}', ko: '{{nickname}} 님 차단 해제' },
} as const satisfies Phrases;

export const chatRefusals: Phrases<keyof typeof chatErrors> = {
  message_length: {
    en: 'A message can have up to {{limit}} characters.',
    ko: '메시지는 {{limit}}자까지 보낼 수 있어요.',
  },
  message_too_soon: {
    en: 'You have only just sent a message. Wait a moment.',
    ko: '방금 메시지를 보냈어요. 잠시 후 다시 보내 주세요.',
  },
  word_blocked: { en: 'This has a word that is not allowed here.', ko: '사용할 수 없는 단어가 들어 있어요.' },
  chat_timed_out: {
    en: 'An editor has timed you out. You can chat again in {{wait}}.',
    ko: '채팅이 일시 제한됐어요. {{wait}} 후에 다시 참여할 수 있어요.',
  },
  chat_banned: { en: 'An editor has banned you from chat.', ko: '운영자가 채팅 이용을 정지했어요.' },
  too_many_sockets: {
    en: 'Chat is open on too many of your screens.',
    ko: '너무 많은 화면에서 채팅을 열었어요.',
  },
  too_many_blocks: {
    en: 'You can block up to {{limit}} viewers. Unblock one first.',
    ko: '{{limit}}명까지 차단할 수 있어요. 먼저 다른 차단을 해제해 주세요.',
  },
  word_unusable: {
    en: '“{{word}}” cannot be blocked. Use letters, digits or emoji, up to {{limit}} between commas.',
    ko: '등록할 수 없는 단어예요: “{{word}}”. 글자, 숫자, 이모지를 {{limit}}자까지 쉼표로 구분해 주세요.',
  },
  too_many_words: {
    en: 'The list holds up to {{limit}} words. Remove some first.',
    ko: '금칙어는 {{limit}}개까지 등록할 수 있어요. 먼저 일부를 삭제해 주세요.',
  },
};
