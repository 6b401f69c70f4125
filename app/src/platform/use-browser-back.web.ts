import { useEffect, useEffectEvent } from 'react';

const handlers: (() => void)[] = [];

// The step is cancelled before the router hears of it, so its history needs no entries of ours.
// A browser lets that be done once for each tap, and never to a step that leaves the app.
window.navigation?.addEventListener('navigate', (event) => {
  const latest = handlers.at(-1);
  if (!latest || event.navigationType !== 'traverse' || !event.userInitiated) return;
  const forward = event.destination.index > (navigation.currentEntry?.index ?? 0);
  // An open sheet would stay over the next screen, so Forward closes it too.
  if (forward && !document.querySelector('[aria-modal]')) return;
  event.preventDefault();
  latest();
});

/** While `onBack` is set, the browser's Back calls it instead of leaving the screen. The last one set wins. */
export function useBrowserBack(onBack: (() => void) | null): void {
  const handle = useEffectEvent(() => onBack?.());
  const wanted = onBack !== null;
  useEffect(() => {
    if (!wanted) return;
    const handler = (): void => handle();
    handlers.push(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, [wanted]);
}
