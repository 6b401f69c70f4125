import type { accountErrors } from '@movietv/domain/account/errors';
import type { Phrases } from './phrases';

export const account = {
  profile: { en: 'Profile', ko: '프로필' },
  setupTitle: { en: 'Profile setup', ko: '프로필 설정' },
  setupHint: { en: 'Others see your nickname when you chat.', ko: '닉네임은 채팅에서 다른 사람에게 보여요.' },
  nickname: { en: 'Nickname', ko: '닉네임' },
  nicknameHint: { en: '{{min}} to {{max}} characters', ko: '{{min}}~{{max}}자' },
  editorArea: { en: 'Editor area', ko: '편집자 메뉴' },
  signOut: { en: 'Sign out', ko: '로그아웃' },
} as const satisfies Phrases;

export const accountRefusals: Phrases<keyof typeof accountErrors> = {};
