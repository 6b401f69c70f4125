import { ads } from './ads';
import { catalog, catalogRefusals } from './catalog';
import { channels } from './channels';
import { editor } from './editor';
import { moderation } from './moderation';
import { timeline } from './timeline';
import { uploads } from './uploads';

/** These come with the editor's screens, and no other screen can use them. */
export const editorDictionary = {
  editor,
  catalog,
  ads,
  channels,
  uploads,
  timeline,
  moderation,
  error: catalogRefusals,
};
