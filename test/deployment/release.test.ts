import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { authApi } from '@movietv/domain/auth/api';
import { episodesApi } from '@movietv/domain/catalog/episodes-api';
import { titlesApi } from '@movietv/domain/catalog/titles-api';
import { createClient } from '@movietv/domain/client';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import { expect, onTestFinished, vi } from 'vitest';
import { chromiumOptions } from '../../dev/chromium';
import { button, signInByCode } from '../support/browser-test';
import { sampleVideo, uploadFile } from '../support/films';
import { expectFramesToAdvance } from '../support/video';
import { PROJECT, test } from './release';

// Whichever test comes first waits for the install and the build.
vi.setConfig({ testTimeout: 600_000 });

const PHONE = '+821012345678';
const DEV_TRACES = join(import.meta.dirname, 'dev-traces.txt');

const textAt = async (url) => (await fetch(url)).text();
const sendCode = ({ origin }) => createClient({ origin })(authApi.sendCode, { body: { phone: PHONE } });

/** As the first editor. Gives the title's id, and a wait for the end of its encode. */
async function uploadFilm({ admin, standIns }, { origin }) {
  await admin('grant-editor', PHONE);
  await sendCode({ origin });
  const { token } = await createClient({ origin })(authApi.verifyCode, {
    body: { phone: PHONE, code: standIns.codeFor(PHONE) },
  });
  const call = createClient({ origin, token });
  const title = await call(titlesApi.create, {
    body: { kind: 'movie', name: 'Harbor Lights', year: 2021, published: true },
  });
  const [params] = await call(episodesApi.add, {
    params: title,
    body: { episodes: [{ name: 'Harbor Lights' }] },
  });
  const uploadId = await uploadFile({ origin }, { token }, await sampleVideo({ seconds: 30 }));
  await call(episodesApi.setVideo, { params, body: { uploadId } });
  const episode = () => call(episodesApi.get, { params });
  return {
    id: title.id,
    encoded: async () =>
      await expect.poll(episode, { timeout: 60_000 }).toMatchObject({ video: { status: 'ready' } }),
  };
}

/** `problems` lists uncaught errors and breaches of the content security policy. */
async function openBrowser(baseURL) {
  const browser = await chromium.launch(chromiumOptions());
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ baseURL, locale: 'en-GB', viewport: { width: 390, height: 844 } });
  const [problems, scriptEncodings] = [[], new Set()];
  page.on('pageerror', (error) => problems.push(error.stack));
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scriptEncodings.add(response.headers()['content-encoding']);
  });
  await page.exposeFunction('noteProblem', (problem) => problems.push(problem));
  await page.addInitScript(() =>
    addEventListener(
      'securitypolicyviolation',
      ({ effectiveDirective, blockedURI, sourceFile, lineNumber }) =>
        globalThis.noteProblem(`${effectiveDirective} blocked ${blockedURI} at ${sourceFile}:${lineNumber}`),
    ),
  );
  return { page, problems, scriptEncodings };
}

test('an editor publishes a film, and a new viewer pays for it and watches it in the web app', async ({
  site,
}) => {
  const server = await site.start();
  const film = await uploadFilm(site, server);
  await film.encoded();

  const { page, problems, scriptEncodings } = await openBrowser(server.origin);
  const front = await page.goto('/');
  expect(front.headers()['content-security-policy']).toContain("script-src 'self';");
  await signInByCode(page, site, '010-2345-6789');
  await page.getByLabel('Nickname').fill('소라');
  await button(page, 'Save').click();
  await page.getByText('Harbor Lights').first().waitFor();
  await page.goto(`/title/${film.id}`);
  await button(page, 'Play').click();
  await button(page, 'Subscribe for ₩9,900 a month').click();
  await expectFramesToAdvance(page);

  expect(site.standIns.payments.ledger.list()).toMatchObject([{ status: 'paid', amount: 9900 }]);
  expect([...scriptEncodings]).toEqual(['br']);
  expect(problems).toEqual([]);
});

test('every script of the web app is compressed, and all but the service worker are kept for good', async ({
  release,
  site,
}) => {
  const { origin } = await site.start();
  const files = await readdir(join(release, 'server/dist/web'), { recursive: true });
  const scripts = files.filter((file) => file.endsWith('.js'));
  expect(scripts).toContain('service-worker.js');
  for (const script of scripts) {
    const { headers } = await fetch(`${origin}/${script}`, {
      method: 'HEAD',
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(Object.fromEntries(headers), script).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': script === 'service-worker.js' ? 'no-cache' : 'public, max-age=31536000, immutable',
    });
  }
});

test.for([
  ['no providers', { PROVIDERS: '' }, 'PROVIDERS must be set'],
  ['providers that are not there', { PROVIDERS: 'missing.js' }, 'PROVIDERS could not be loaded'],
  ['a weak secret', { SIGNING_SECRET: 'secret'.repeat(8) }, 'SIGNING_SECRET is not usable. It needs 32'],
])('with %s it refuses to start, and says why', async ([, settings, reason], { site }) => {
  const { ended } = await site.start(settings);
  expect(await ended).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(reason) });
});

test('RUN=api leaves the jobs to RUN=worker, which answers no request', async ({ site }) => {
  const api = await site.start({ RUN: 'api' });
  const film = await uploadFilm(site, api);
  expect(await textAt(api.metricsUrl)).toMatch(/^movietv_jobs_due 1$/m);

  const worker = await site.start({ RUN: 'worker' });
  await film.encoded();
  await expect(fetch(`${worker.origin}/health`)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
  expect(await textAt(worker.metricsUrl)).toMatch(/^movietv_jobs_failing 0$/m);
});

test('processes that start together on an empty database all become ready', async ({ site }) => {
  const servers = await Promise.all([site.start(), site.start(), site.start(), site.start()]);
  for (const { origin } of servers) expect(await textAt(`${origin}/ready`)).toBe('{"ok":true}');
});

test('metrics are on their own port only', async ({ site }) => {
  const server = await site.start();
  await sendCode(server);
  expect(await textAt(server.metricsUrl)).toContain(
    'movietv_request_seconds_count{method="POST",route="/auth/code",status="200"} 1',
  );
  expect((await fetch(`${server.origin}/metrics`, { headers: { accept: 'text/html' } })).status).toBe(404);
});

test('the log is JSON, and holds no phone number', async ({ site }) => {
  const server = await site.start();
  await sendCode(server);
  const { stdout, stderr } = await server.stop();
  expect(stdout.split('\n').map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ msg: 'answered', route: '/auth/code', status: 200 }),
  );
  expect(stdout).not.toContain(PHONE.slice(-8));
  expect(stderr).toBe('');
});

test('SIGTERM lets a request under way finish, takes no new one, and exits 0', async ({ site }) => {
  const server = await site.start();
  const texting = vi.spyOn(site.standIns.sms, 'send');
  let finishText;
  texting.mockReturnValue(new Promise((resolve) => (finishText = resolve)));
  const underWay = sendCode(server);
  await expect.poll(() => texting, { timeout: 20_000 }).toHaveBeenCalled();

  const stopped = server.stop();
  await server.logged('stopping');
  await expect(sendCode(server)).rejects.toMatchObject({ code: 'unreachable' });
  finishText();
  expect(await underWay).toEqual({ resendAfterSec: 60 });
  expect((await stopped).exitCode).toBe(0);
});

test('the build holds no stand-in and no /dev route', async ({ release, site }) => {
  const grep = execa({ reject: false });
  for (const trace of (await readFile(DEV_TRACES, 'utf8')).trim().split('\n'))
    expect((await grep`grep -rqE ${trace} ${PROJECT}/dev`).exitCode, `dev/ has ${trace}`).toBe(0);
  expect(await grep`grep -rlEf ${DEV_TRACES} ${release}/server/dist`).toMatchObject({
    exitCode: 1,
    stdout: '',
  });

  const { origin } = await site.start();
  for (const path of ['/dev', '/dev/sms', '/dev/payments'])
    expect((await fetch(origin + path)).status).toBe(404);
});
