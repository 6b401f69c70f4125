import { disconnect } from '../outage';
const API = '**/api/**';

export const tabs = (...names) =>
  Object.fromEntries(names.map((name) => [name, ({ control }) => control(name, 'tab').click()]));

export const hold = (page, url) => page.route(url, () => undefined);

export const refuse = (page, url, code, details = {}) =>
  page.route(url, (route) => route.fulfill({ status: 500, json: { code, details } }));

/** Passes the server's answers through `change`. */
export const rewrite = (page, url, change) =>
  page.route(url, async (route) => {
    const response = await route.fetch();
    const text = await response.text();
    await route.fulfill({ response, body: text && JSON.stringify(change(JSON.parse(text))) });
  });

/** Every list in every answer is empty. */
export async function empty({ page, open }) {
  const emptied = ([name, value]) => [name, Array.isArray(value) ? [] : value];
  await rewrite(page, API, (answer) =>
    Array.isArray(answer) ? [] : answer && Object.fromEntries(Object.entries(answer).map(emptied)),
  );
  await open();
}

export const FETCH_STATES = {
  async loading({ page, visit, control }) {
    await hold(page, API);
    await visit();
    await control('Loading', 'progressbar').waitFor();
  },
  async failed({ page, visit, control }) {
    await refuse(page, API, 'server_error');
    await visit();
    await control('Retry').waitFor();
  },
  async offline({ page, visit, say }) {
    await disconnect(page);
    await visit();
    await page
      .getByText(say('offline'))
      .or(page.getByText(say('connect')))
      .first()
      .waitFor();
  },
};
