import { account } from './account';
import { auth, authRefusals } from './auth';
import { billing, billingRefusals } from './billing';
import { browse } from './browse';
import { chat, chatRefusals } from './chat';
import { clips, clipsRefusals } from './clips';
import { common, commonRefusals, field, kind, tabs } from './common';
import type { editorDictionary } from './editor-dictionary';
import { live, liveRefusals } from './live';
import { mediaRefusals } from './media';
import { my } from './my';
import { playbackRefusals } from './playback';
import { player } from './player';
import { search } from './search';

const error = {
  ...commonRefusals,
  ...authRefusals,
  ...mediaRefusals,
  ...billingRefusals,
  ...clipsRefusals,
  ...liveRefusals,
  ...chatRefusals,
  ...playbackRefusals,
};

export const dictionary = {
  common,
  tabs,
  kind,
  field,
  error,
  auth,
  billing,
  clips,
  live,
  chat,
  account,
  browse,
  search,
  my,
  player,
};

type Subjects = typeof dictionary & typeof editorDictionary;
type English<Subject> = { [Key in keyof Subject]: Subject[Key] extends { en: infer Text } ? Text : never };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Subjects]: English<Subjects[Name]> } };
  }
}
