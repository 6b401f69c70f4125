import { createGuide } from '../support/tour/guide';
import { TOUR } from '../support/tour/screens';
import { FETCH_STATES } from '../support/tour/states';
import { test } from '../support/tour/tour-test';
import { listFaults, writeContactSheet } from './contact-sheet';
import { EVERY_SIZE, WHOLE_LENGTH } from './layouts';
import { photograph } from './photograph';
import { inKorean } from './wording';

const SPEAKERS = [
  { language: 'ko', locale: 'ko-KR', say: inKorean },
  { language: 'en', locale: 'en-GB' },
];

async function walkLoaded(screen, guide) {
  const { page, control, loaded, open, snap } = guide;
  await open();
  await snap('loaded');
  if (screen.long) await snap('whole', { layout: WHOLE_LENGTH });
  for (const opener of screen.sheets) {
    await control(opener).dispatchEvent('click');
    await page.getByRole('dialog').waitFor();
    await loaded();
    await snap(opener);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
  for (const [view, reach] of Object.entries(screen.views)) {
    await reach(guide);
    await loaded();
    await snap(view);
  }
}

/** Takes a walk in each language, and draws a contact sheet for each time that it calls `snap`. */
async function draw({ newDevice, world }, area, screen, walk) {
  const sheets = {};
  for (const { language, locale, say } of SPEAKERS) {
    const page = await newDevice({ locale, reducedMotion: 'reduce' });
    const camera = { page, language, devtools: await page.context().newCDPSession(page) };
    const guide = createGuide(page, world, say);
    await walk({
      ...guide,
      visit: (changes) => guide.visit({ ...screen, ...changes }),
      open: (changes) => guide.open({ ...screen, ...changes }),
      async snap(name, { layout = EVERY_SIZE, at } = {}) {
        (sheets[name] ??= { layout, shots: [] }).shots.push(...(await photograph(camera, layout, at)));
      },
    });
    // What waits in its outbox must not reach the world that the other walks share.
    await page.context().setOffline(true);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.close();
  }
  for (const [name, { layout, shots }] of Object.entries(sheets)) {
    const path = `.data/screens/${area}/${`${screen.name}--${name}`.toLowerCase().replace(/[^\w-]+/g, '-')}.jpg`;
    await writeContactSheet(path, layout, shots);
    console.log([path, ...listFaults(shots)].join('\n    '));
  }
}

for (const [area, screens] of Object.entries(TOUR)) {
  for (const screen of screens) {
    test(`${area} ${screen.name}: loaded`, ({ newDevice, world }) =>
      draw({ newDevice, world }, area, screen, (guide) => walkLoaded(screen, guide)));

    for (const [state, reach] of Object.entries({ ...(screen.fetches && FETCH_STATES), ...screen.states })) {
      test(`${area} ${screen.name}: ${state}`, ({ newDevice, world }) =>
        draw({ newDevice, world }, area, screen, async (guide) => {
          await reach(guide);
          await guide.snap(state);
        }));
    }
  }
}
