import { authApi } from '@movietv/domain/auth/api';
import { createClient } from '@movietv/domain/client';
import { expect, vi } from 'vitest';
import { outcomeOf, ownServer, test } from '../../../../test/support/api-test';
import { forgetOldCodes } from './codes';

const send = (server, phone) => server.call(authApi.sendCode, { body: { phone } });
const verify = (server, phone, code) => server.call(authApi.verifyCode, { body: { phone, code } });
const wrong = (code) => (code === '000000' ? '000001' : '000000');
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => outcomeOf(call(index))));

async function textedCode(server, phone) {
  await send(server, phone);
  return /\d{6}/.exec(server.standIns.sms.texts[0].text)[0];
}

test('a texted code signs in once, however the number is spelled', async ({ server }) => {
  const code = await textedCode(server, '010-2000-0001');
  const { token, user } = await verify(server, '+82 10 2000 0001', code);

  expect(user).toMatchObject({ phone: '+821020000001', nickname: null, role: 'viewer' });
  expect(await createClient({ origin: server.origin, token })(authApi.me)).toEqual(user);
  expect(await outcomeOf(verify(server, '01020000001', code))).toBe('code_incorrect');
});

test('a number that fails validation gets no text', async ({ server }) => {
  const before = server.standIns.sms.texts.length;
  expect(await outcomeOf(send(server, '010-1234-567'))).toBe('phone_invalid');
  expect(await outcomeOf(send(server, '+81 90 1234 5678'))).toBe('country_not_served');
  expect(server.standIns.sms.texts).toHaveLength(before);
});

test('20 wrong codes sent in parallel get five tries, then a lock of 10 minutes', async ({ server }) => {
  const { phone, call } = await server.signIn();
  const code = await textedCode(server, phone);

  const outcomes = await times(20, () => verify(server, phone, wrong(code)));

  expect(outcomes.filter((outcome) => outcome === 'code_incorrect')).toHaveLength(5);
  expect(outcomes.filter((outcome) => outcome === 'sign_in_locked')).toHaveLength(15);
  expect(await outcomeOf(verify(server, phone, code))).toBe('sign_in_locked');
  expect(await outcomeOf(call(authApi.me))).toBe('ok');
  server.clock.advance(570);
  expect(await outcomeOf(send(server, phone))).toBe('sign_in_locked');
  server.clock.advance(30);
  expect(await outcomeOf(verify(server, phone, await textedCode(server, phone)))).toBe('ok');
});

test('resending waits 60 s, replaces the code and keeps the count of wrong ones', async ({ server }) => {
  const phone = '010-2000-0002';
  const first = await textedCode(server, phone);
  await times(4, () => verify(server, phone, wrong(first)));
  expect(await outcomeOf(send(server, phone))).toBe('resend_too_soon');

  server.clock.advance(60);
  const second = await textedCode(server, phone);

  await expect(verify(server, phone, first === second ? wrong(first) : first)).rejects.toMatchObject({
    code: 'code_incorrect',
    details: { triesLeft: 0, retryAfterSec: 600 },
  });
});

test('a code lasts 5 minutes, and guesses after that are not counted', async ({ server }) => {
  const phone = '010-2000-0003';
  const code = await textedCode(server, phone);
  server.clock.advance(300);

  expect(new Set(await times(8, () => verify(server, phone, code)))).toEqual(new Set(['code_expired']));
  expect(await outcomeOf(verify(server, phone, await textedCode(server, phone)))).toBe('ok');
});

test('signing out ends that sign-in and no other', async ({ server }) => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ phone: phone.phone });
  await phone.call(authApi.signOut);
  expect(await outcomeOf(phone.call(authApi.me))).toBe('sign_in_required');
  expect(await outcomeOf(tablet.call(authApi.me))).toBe('ok');
});

test('a text that could not be sent can be asked for again at once', async () => {
  const server = await ownServer({ env: { LOG_LEVEL: 'silent' } });
  vi.spyOn(server.standIns.sms, 'send').mockRejectedValueOnce(new Error('provider is down'));
  expect(await outcomeOf(send(server, '010-2000-0004'))).toBe('sms_failed');
  expect(await outcomeOf(send(server, '010-2000-0004'))).toBe('ok');
});

test('texts to one number are capped for a day, after which the number is forgotten', async () => {
  const server = await ownServer({ env: { CODES_PER_NUMBER: '2' } });
  const phone = '010-2000-0005';
  for (let sent = 0; sent < 2; sent++) await verify(server, phone, await textedCode(server, phone));
  expect(await outcomeOf(send(server, phone))).toBe('too_many_codes');

  server.clock.advance(24 * 3600);
  await server.runJob(forgetOldCodes);
  expect(await server.db.selectFrom('signInAttempts').selectAll().execute()).toEqual([]);
  expect(await outcomeOf(send(server, phone))).toBe('ok');
});

test('the cap for a client address holds in parallel, and counts only unverified codes', async () => {
  const server = await ownServer({ env: { CODES_PER_ADDRESS: '3' } });
  await verify(server, '010-2000-0006', await textedCode(server, '010-2000-0006'));
  const outcomes = await times(9, (index) => send(server, `010-2000-010${index}`));
  expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(3);
});

test('the daily cap never blocks an existing account', async () => {
  const server = await ownServer({ env: { CODES_PER_DAY: '1' } });
  await send(server, '010-2000-0007');
  expect(await outcomeOf(send(server, '010-2000-0008'))).toBe('too_many_codes');
  expect(await outcomeOf(send(server, (await server.signIn()).phone))).toBe('ok');
});
