/** Runs in the page. A playing video never rests, so the wait is bounded. */
export async function rest() {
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
