import { inspectPage } from './layout-faults';
import { isUntranslated } from './wording';

/** Runs in the page. A playing video never rests, so the wait is bounded. */
async function rest() {
  let quietFrames = 0;
  const changes = new MutationObserver(() => (quietFrames = 0));
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  for (let frame = 0; frame < 40 && quietFrames++ < 6; frame++) {
    await new Promise(requestAnimationFrame);
    if ([...document.images].some(({ complete, loading }) => !complete && loading !== 'lazy'))
      quietFrames = 0;
  }
  changes.disconnect();
}

export async function fit(page, devtools, { width, height, insets = {}, text = 100 }) {
  await devtools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
  });
  await page.setViewportSize({ width, height });
  await page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
    // The safe area is measured at the end of a transition.
    for (const each of document.getAnimations()) if (each instanceof CSSTransition) each.finish();
    dispatchEvent(new Event('resize'));
  }, text);
  await page.evaluate(rest);
}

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
