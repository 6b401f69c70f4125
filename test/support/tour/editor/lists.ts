import { empty, rewrite } from '../states';

export const LIST_STATES = {
  empty,
  async 'no match'({ page, open, shown }) {
    await open();
    await page.getByRole('searchbox').fill('어디에도 없는 이름');
    await shown('Nothing matches');
  },
};

export const MODERATION_STATES = {
  ...LIST_STATES,
  async 'words refused'(guide) {
    const { control, shown, snap } = guide;
    await empty(guide);
    await control('Muted', 'tab').click();
    await shown('Nobody is timed out or banned');
    await snap('nobody muted');
    await control('Blocked words', 'tab').click();
    await shown('No blocked words');
    await snap('no words');
    await control('Add').click();
    await control('Save').click();
    await guide.page.getByRole('alert').waitFor();
  },
  async ban({ open, control, shown }) {
    await open();
    await control('Ban').click();
    await shown('until an editor lifts the ban');
  },
};

export const DELETION_STATES = {
  ...LIST_STATES,
  async completed({ page, open, control, shown, world }) {
    const request = { id: 'done', status: 'done', nickname: null, requestedAt: world.server.clock.now() };
    await rewrite(page, /status=done/, () => ({ items: [request], next: null }));
    await open();
    await control('Completed', 'radio').click();
    await shown('Deleted account');
  },
};
