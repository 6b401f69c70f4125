const askFirst = (event: BeforeUnloadEvent): void => event.preventDefault();

/** Has the browser ask before the tab is closed or reloaded. */
export function stayOpen(needed: boolean): void {
  if (needed) window.addEventListener('beforeunload', askFirst);
  else window.removeEventListener('beforeunload', askFirst);
}
