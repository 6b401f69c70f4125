import { authApi } from '@movietv/domain/auth/api';
import { expect, onTestFinished, test, vi } from 'vitest';
import { outcomeOf, ownServer } from '../../../test/support/api-test';
import { startSentryMock } from '../../../test/support/sentry-mock';

test('a failed sign-in reaches Sentry and the log without its number, code or token', async () => {
  const sentry = await startSentryMock();
  onTestFinished(sentry.close);
  const lines = [];
  const logTo = { write: (line) => lines.push(line) };
  const server = await ownServer({ env: { SENTRY_DSN: sentry.dsn, LOG_LEVEL: 'debug' }, logTo });
  const { token, call } = await server.signIn();

  // A careless provider, which repeats all that it was given.
  let code;
  vi.spyOn(server.standIns.sms, 'send').mockImplementation(async (message) => {
    [code] = /\d{6}/.exec(message.text);
    throw Object.assign(new Error(`Provider refused ${JSON.stringify(message)} for ${token}`), {
      request: message,
    });
  });
  expect(await outcomeOf(call(authApi.sendCode, { body: { phone: '010-4821-7395' } }))).toBe('sms_failed');

  await expect.poll(() => sentry.received.join()).toContain('sms_failed');
  for (const told of [sentry.received.join(), lines.join()]) {
    expect(told).toContain('Provider refused');
    expect(told).not.toMatch(new RegExp(`4821-?7395|\\b${code}\\b|${token}`));
  }
});
