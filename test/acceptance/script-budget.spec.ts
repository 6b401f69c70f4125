import { BUDGET_KB, kilobytes, scriptsBeforeHome } from '../../bench/script/measure';
import { expect, openAs, test } from '../support/browser-test';
import { insertTitle, signInWithPass } from '../support/rows';

test(`Home needs at most ${BUDGET_KB} KB of gzipped script`, async ({ page, server }) => {
  const { name } = await insertTitle(server);
  const viewer = await signInWithPass(server);

  const scripts = await scriptsBeforeHome(page, name, () => openAs(page, viewer));

  expect(scripts.length).toBeGreaterThan(0);
  expect(kilobytes(scripts)).toBeLessThanOrEqual(BUDGET_KB);
});
