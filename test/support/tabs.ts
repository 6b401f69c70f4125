export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** A title's card or row, whose name also holds its facts. Playwright would also find it on an inert tab. */
export const card = (scope, name) => scope.locator('button:visible:not([inert] *)').filter({ hasText: name });
