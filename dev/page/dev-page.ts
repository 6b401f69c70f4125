import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { formatPhone } from '@movietv/domain/auth/rules';
import type { Http } from '@movietv/server/infra/http/http';
import { DEMO_EDITOR, DEMO_VIEWERS } from '../demo/accounts';
import { drawPoster, type Art } from '../demo/artwork';
import { withFootage } from '../demo/footage';
import { demoSubtitles } from '../demo/subtitles';

/** Short enough to be an ad too. */
const SAMPLE_SEC = 24;
const art: Art = { scene: 'mountains', palette: 'winter', seed: 'sample' };

/** The page at /dev: the texts, the demo's accounts, the payment controls, and files to try uploading. */
export function serveDevPage(http: Http, { empty }: { empty?: boolean }): void {
  const accounts = [
    { ...DEMO_EDITOR, about: 'editor' },
    ...(empty ? [] : DEMO_VIEWERS).map((viewer) => ({ ...viewer, about: 'has the pass' })),
  ];
  const give = (path: string, type: string, content: () => unknown): void =>
    void http.get(`/dev${path}`, { schema: { hide: true } }, async (_request, reply) =>
      reply.type(type).send(await content()),
    );

  give('', 'text/html', () => readFile(join(import.meta.dirname, 'index.html')));
  give('/page.js', 'text/javascript', () => readFile(join(import.meta.dirname, 'page.js')));
  give('/accounts', 'application/json', () =>
    accounts.map((account) => ({ ...account, phone: formatPhone(account.phone) })),
  );
  give('/sample.mp4', 'video/mp4', () => withFootage({ art, seconds: SAMPLE_SEC }, (file) => readFile(file)));
  give('/sample.smi', 'application/octet-stream', () => demoSubtitles(SAMPLE_SEC));
  give('/sample.jpg', 'image/jpeg', () => drawPoster(art));
}
