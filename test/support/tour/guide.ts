import { expect, openAs } from '../browser-test';
import { expectFramesToAdvance } from '../video';

/** What the tour's steps are given. They name controls in English, which `say` puts into the page's language. */
export function createGuide(page, world, say = (words) => words) {
  /** The last control whose name holds these words. */
  const control = (name, role = 'button') => page.getByRole(role, { name: say(name) }).last();
  const shown = (words) => page.getByText(say(words)).filter({ visible: true }).first().waitFor();
  const loaded = () => expect(control('Loading', 'progressbar')).toBeHidden();

  /** `as` is one of the world's people, or an account. */
  const visit = ({ as, path }) =>
    as ? openAs(page, world.people[as] ?? as, path(world)) : page.goto(path(world));

  /** A player is paused, so that its controls stay. */
  async function open(screen) {
    await visit(screen);
    if (screen.plays) {
      await expectFramesToAdvance(page);
      await control('Pause').press('Enter');
    }
    await page.getByRole('heading').first().waitFor();
    await loaded();
  }

  return { page, world, say, control, shown, loaded, visit, open };
}
