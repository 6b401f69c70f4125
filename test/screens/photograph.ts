import { fit, rest } from './fit-window';
import { inspectPage } from './layout-faults';
import { isUntranslated } from './wording';

/** Shows the page in each frame of a layout, scrolled to `at` if that is given. Leaves the window as it was. */
export async function photograph({ page, devtools, language }, { frames }, at) {
  const before = page.viewportSize();
  const shots = [];
  for (const frame of frames) {
    await fit(page, devtools, frame);
    await at?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    if (at) await page.evaluate(rest);
    const image = await page.screenshot({ type: 'jpeg', quality: 92, animations: 'disabled' });
    const { faults, texts } = await page.evaluate(inspectPage);
    const untranslated = texts.filter((text) => isUntranslated(text, language));
    faults.push(...untranslated.map((text) => `untranslated: "${text}"`));
    shots.push({ frame, language, image, faults });
  }
  await fit(page, devtools, before);
  return shots;
}
