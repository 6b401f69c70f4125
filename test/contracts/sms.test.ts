import { expect, test } from 'vitest';
import { given, providers } from './providers';

const text = '[MovieTV] 문자 발송 시험입니다. This is a test.';

test('a text in Korean and English is accepted for a number in E.164', async () => {
  const to = given('CONTRACT_PHONE', '+821012345678');
  expect(await Promise.allSettled([providers.sms.send({ to, text })])).toMatchObject([
    { status: 'fulfilled' },
  ]);
});

test('a text that the provider refuses rejects', async () => {
  await expect(providers.sms.send({ to: '+82', text })).rejects.toThrow();
});
