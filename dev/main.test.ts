import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { authApi } from '@movietv/domain/auth/api';
import { createClient } from '@movietv/domain/client';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../test/support/free-port';
import { createTestDatabase } from '../test/support/test-database';

const startDev = (env) =>
  execa(process.execPath, ['--import', 'tsx', 'dev/main.ts', '--empty', '--api-only'], {
    env,
    reject: false,
  });

test('it prints the demo editor, whose code is listed under /dev, and Ctrl-C ends it cleanly', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const PORT = String(await freePort());
  const origin = `http://127.0.0.1:${PORT}`;
  const dev = startDev({ PORT, DATABASE_URL: database.url, MEDIA_DIR: '' });
  onTestFinished(() => void dev.kill());
  const welcome = String(await once(dev.stdout, 'data'));

  const [, phone] = /Demo editor +(\S+)/.exec(welcome);
  const call = createClient({ origin });
  await call(authApi.sendCode, { body: { phone } });
  const [{ text }] = await (await fetch(`${origin}/dev/sms`)).json();
  const { user } = await call(authApi.verifyCode, { body: { phone, code: /\d{6}/.exec(text)[0] } });
  expect(user.role).toBe('editor');
  expect(await (await fetch(`${origin}/dev`)).text()).toContain('Next payment');

  dev.kill('SIGINT');
  expect(await dev).toMatchObject({ exitCode: 0, stderr: '' });
  expect(existsSync(/MEDIA_DIR='(.*?)'/.exec(welcome)[1])).toBe(false);
});

test('a missing ffmpeg, a taken port and an unreachable database each get one sentence', async () => {
  const taken = createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  onTestFinished(() => void taken.close());
  const free = String(await freePort());

  const runs = await Promise.all([
    startDev({ PORT: free, PATH: '/nowhere' }),
    startDev({ PORT: String(taken.address().port) }),
    startDev({ PORT: free, DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none` }),
  ]);
  expect(runs).toMatchObject(
    [
      /^ffmpeg and ffprobe must be on PATH: .*$/,
      /^Port \d+ is taken: .*$/,
      /^PostgreSQL at .*: start it.*$/,
    ].map((sentence) => ({
      exitCode: 1,
      stderr: expect.stringMatching(sentence),
    })),
  );
});
