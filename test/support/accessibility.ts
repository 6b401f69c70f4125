import AxeBuilder from '@axe-core/playwright';

const THUMB = 44;
const CONTROLS =
  'button, a[href], input, textarea, [role][tabindex="0"]:not([role="dialog"], [role="none"], [role="presentation"])';

/** What axe rates as serious or critical, with all of its default rules. */
export async function axeFindings(page) {
  // The app has no frames, which is all that the slower default mode adds.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  return (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

export const smallTargets = (page) =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, least) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < least)
          .map((each) => `${each.ariaLabel ?? each.textContent}: ${each.offsetWidth}×${each.offsetHeight}`),
      THUMB,
    );

/** Presses Tab until the focus comes round again, and describes each place where it stopped. */
export async function tabStops(page) {
  const seen = await page.evaluateHandle(() => new Set());
  const stops = [];
  for (;;) {
    await page.keyboard.press('Tab');
    const stop = await page.evaluate(describeFocus, seen);
    if (stop === 'again') return stops;
    if (stop) stops.push(stop);
  }
}

function describeFocus(seen) {
  const focused = document.activeElement;
  if (seen.has(focused)) return 'again';
  const before = [...seen].at(-1);
  seen.add(focused);
  if (focused === document.body) return null;

  const field = focused.matches('input, textarea');
  const { outlineStyle, outlineWidth } = getComputedStyle(focused);
  const { left, right, top, bottom } = focused.getBoundingClientRect();

  // Reading goes along a line, down to the next, or up to the top of a column further right.
  const last = before?.getBoundingClientRect();
  const stepsBack =
    last && (bottom <= last.top ? left < last.right : top < last.bottom && right <= last.left);
  const cameRound = before?.compareDocumentPosition(focused) !== Node.DOCUMENT_POSITION_FOLLOWING;
  // A chat is read from its newest message upwards.
  const inChat = !!focused.closest('[role="log"]');
  return {
    name: focused.ariaLabel ?? focused.textContent,
    hasRole: field || focused.matches('button, a, [role]'),
    // A field has its caret, and the box around it changes colour.
    marked: field || (outlineStyle !== 'none' && parseFloat(outlineWidth) > 0),
    inSight:
      focused.checkVisibility({ opacityProperty: true }) &&
      Math.min(right, bottom, innerWidth - left, innerHeight - top) > 0,
    inOrder: focused.tabIndex <= 0 && (cameRound || inChat || !stepsBack),
    inSheet: !!focused.closest('[aria-modal]'),
  };
}

/** Whether what `show` brings up, and `selector` finds, is restyled in its first frames. */
export async function isAnimated(page, selector, show) {
  const seen = await page.evaluateHandle((watched) => {
    const seen = { restyled: false };
    new MutationObserver((changes) => {
      seen.restyled ||= changes.some(({ target }) => target.matches(watched));
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return seen;
  }, selector);
  await show();
  await page.locator(selector).first().waitFor();
  return seen.evaluate(async (result) => {
    for (let frame = 0; frame < 10; frame++) await new Promise(requestAnimationFrame);
    return result.restyled;
  });
}
