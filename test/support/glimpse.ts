import { expect } from '@playwright/test';

/**
 * For words that go by themselves, such as a toast's, and that a busy machine could miss between two looks.
 * The page itself watches for them from before `act`. Gives the time at which they came.
 */
export async function expectGlimpse(page, words, act) {
  const seen = await page.evaluateHandle((pattern) => {
    const seen = {};
    new MutationObserver(() => {
      if (pattern.test(document.body.textContent)) seen.at ??= Date.now();
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return seen;
  }, words);
  await act();
  const seenAt = () => seen.evaluate(({ at }) => at);
  await expect.poll(seenAt, `${words} was shown`).toBeDefined();
  return seenAt();
}
