import { ACCOUNT } from './account';
import { BROWSING } from './browsing';
import { EDITING } from './editor';
import { ENTRANCE } from './entrance';
import { WATCHING } from './watching';

const each = (screens, shared) =>
  screens.map((screen) => ({ sheets: [], views: {}, states: {}, fetches: true, ...shared, ...screen }));

/**
 * Every screen of the app. `path` is its address in the world of world.ts, and `as` is who opens it.
 * `sheets` are the names of the buttons that open its sheets. `views` are what else it can show,
 * each reached from the one before.
 *
 * The rest is only for `npm run screens`. Each of its `states` starts from a blank page and calls `open`.
 * One that `fetches` is also shown loading, failed and offline, and a `long` one in very tall windows.
 */
export const TOUR = {
  entrance: each(ENTRANCE, { fetches: false }),
  browsing: each(BROWSING, { as: 'subscriber' }),
  watching: each(WATCHING, { as: 'subscriber', plays: true }),
  account: each(ACCOUNT, { as: 'subscriber' }),
  editor: each(EDITING, { as: 'editor' }),
};
