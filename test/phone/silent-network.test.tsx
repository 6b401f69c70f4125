import { accountApi } from '@movietv/domain/account/api';
import { call } from '@/data/call';

test('a request that is never answered ends after a minute', async () => {
  const sent = new Promise((resolve) =>
    jest.spyOn(backend.node, 'fetch').mockImplementationOnce(() => new Promise(() => resolve())),
  );
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const answer = call(accountApi.service, { signal: new AbortController().signal });
  await sent;

  const [runOut] = timers.mock.calls.find(([, delay]) => delay === 60_000);
  runOut();

  await expect(answer).rejects.toMatchObject({ code: 'unreachable' });
});
