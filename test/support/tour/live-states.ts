import { CLOSED_FOR_GOOD } from '@movietv/domain/chat/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import { signInWithPass } from '../rows';
import { PLAYBACK } from './player-states';
import { refuse, rewrite } from './states';

const HISTORY = '**/api/chat/messages?*';

const LINES = [
  ['민트초코', '방금 골 미쳤다 ⚽'],
  ['야식러', '연장 가나요?'],
  ['Jun', 'Keeper had no chance'],
  ['등대지기', 'ㅋ'.repeat(60)],
];

function crowded([first]) {
  return Array.from({ length: 60 }, (_, index) => {
    const [nickname, text] = LINES[index % LINES.length];
    return { ...first, id: String(index + 1), nickname, text };
  });
}

export const LIVE_STATES = {
  async 'no guide and empty chat'({ page, open }) {
    await rewrite(page, '**/api/channels/*', (channel) => ({ ...channel, now: null, next: null }));
    await rewrite(page, HISTORY, () => []);
    await open();
  },
  async 'off air and chat refused'({ page, visit, shown, control }) {
    await refuse(page, PLAYBACK, 'channel_off_air');
    await page.routeWebSocket(/chat/, (socket) =>
      socket.close({ code: CLOSED_FOR_GOOD, reason: 'too_many_sockets' }),
    );
    await visit();
    await shown('Off air');
    await control('Retry').waitFor();
  },
  async 'playback error'({ page, visit, control }) {
    await refuse(page, PLAYBACK, 'not_found');
    await visit();
    await control('Retry').waitFor();
  },
  async 'asleep and reconnecting'({ page, open, control, shown, snap }) {
    await rewrite(page, HISTORY, crowded);
    await open();
    await control('Sleep timer').click();
    await page.getByRole('radio', { name: '15' }).click();
    await page.getByRole('log').hover();
    await page.mouse.wheel(0, -200);
    await control('Back to live').waitFor();
    await snap('behind live and scrolled back');
    await control('Latest messages').click();
    await page.clock.setSystemTime(Date.now() + 16 * 60_000);
    await page.context().setOffline(true);
    await shown('Reconnecting to chat…');
  },
  async 'blocked viewers'({ page, world: { server }, open, control, snap }) {
    const viewer = await signInWithPass(server);
    const mute = {
      userId: viewer.id,
      mutedAt: server.clock.now(),
      until: addMinutes(server.clock.now(), 10),
    };
    await server.db.insertInto('chatMutes').values(mute).execute();
    await open({ as: viewer });
    await control('Report what').click();
    await control('Block harborfan').click();
    await control('Blocked viewers').waitFor();
    await open({ as: viewer });
    await control('Message', 'textbox').fill('한 번만 봐주세요');
    await page.keyboard.press('Enter');
    await page.getByRole('alert').waitFor();
    await server.db.deleteFrom('chatMutes').where('userId', '=', viewer.id).execute();
    await snap('timed out');
    await control('Message', 'textbox').clear();
    await control('Blocked viewers').click();
  },
};
