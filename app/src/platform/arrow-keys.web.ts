const CHOICE = '[role="radio"], [role="tab"]';
const GROUP = '[role="radiogroup"], [role="tablist"]';

function moveInGroup(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  const choices = [...(target.closest(GROUP)?.querySelectorAll<HTMLElement>(CHOICE) ?? [])];
  const at = choices.indexOf(target);
  if (at < 0 || event.altKey || event.ctrlKey || event.metaKey) return;
  const [before, after] = [choices.at(at - 1), choices[(at + 1) % choices.length]];
  const next = {
    ArrowLeft: before,
    ArrowUp: before,
    ArrowRight: after,
    ArrowDown: after,
    Home: choices[0],
    End: choices.at(-1),
  }[event.key];
  if (!next) return;
  event.preventDefault();
  next.focus();
  // A tab loads something, and a choice closes its sheet, so those wait for Space or Enter.
  if (next.matches('[role="radio"]:not([aria-modal] *)')) next.click();
}

/** Has the arrow keys, Home and End move through every radio group and tab list, the router's own included. */
export function watchArrowKeys(): () => void {
  document.addEventListener('keydown', moveInGroup);
  return () => document.removeEventListener('keydown', moveInGroup);
}
