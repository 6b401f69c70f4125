/** Draws a finger through the points, and gives a function that lifts it. */
export async function dragFinger(page, [first, ...rest]) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', first);
  for (const point of rest) await touch('touchMove', point);
  return () => touch('touchEnd');
}
