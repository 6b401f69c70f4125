import { account } from './account';
import { ads } from './ads';
import { auth, authRefusals } from './auth';
import { billing, billingRefusals } from './billing';
import { browse } from './browse';
import { catalog, catalogRefusals } from './catalog';
import { channels } from './channels';
import { chat, chatRefusals } from './chat';
import { clips, clipsRefusals } from './clips';
import { common, commonRefusals, field, kind, tabs } from './common';
import { editor } from './editor';
import { live, liveRefusals } from './live';
import { mediaRefusals } from './media';
import { moderation } from './moderation';
import { my } from './my';
import type { Language, Phrases } from './phrases';
import { playbackRefusals } from './playback';
import { player } from './player';
import { search } from './search';
import { timeline } from './timeline';
import { uploads } from './uploads';

const error = {
  ...commonRefusals,
  ...authRefusals,
  ...mediaRefusals,
  ...catalogRefusals,
  ...billingRefusals,
  ...clipsRefusals,
  ...liveRefusals,
  ...chatRefusals,
  ...playbackRefusals,
};

const subjects = {
  common,
  tabs,
  kind,
  field,
  error,
  auth,
  catalog,
  ads,
  billing,
  clips,
  live,
  channels,
  chat,
  account,
  browse,
  search,
  my,
  player,
  editor,
  uploads,
  timeline,
  moderation,
};

type English<Subject> = { [Key in keyof Subject]: Subject[Key] extends { en: infer Text } ? Text : never };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof typeof subjects]: English<(typeof subjects)[Name]> } };
  }
}

/** One language's phrases, as i18next takes them: `t('auth.signIn')`. */
export function dictionary(language: Language): { translation: object } {
  const pick = (phrases: Phrases): object =>
    Object.fromEntries(Object.entries(phrases).map(([key, phrase]) => [key, phrase[language]]));
  const entries = Object.entries<Phrases>(subjects).map(([name, phrases]) => [name, pick(phrases)] as const);
  return { translation: Object.fromEntries(entries) };
}
