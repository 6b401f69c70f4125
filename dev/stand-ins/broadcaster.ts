import { EventEmitter, once } from 'node:events';
import fastify from 'fastify';
import { runEncoder, type Encoding } from './broadcaster-encoder';

export const BROADCASTER_HOST = '127.0.0.1';
const MASTER = '/live.m3u8';

interface Options extends Encoding {
  /** Writes the XMLTV guide, each time that it is asked for. */
  guide?: () => string;
  /** Ends the encoder and the server. */
  signal: AbortSignal;
}

export interface Broadcaster {
  streamUrl: string;
  guideUrl: string;
  /** Leaves the playlists as they stand, so the feed stalls. */
  stopEncoder(): Promise<void>;
  /** Numbers its segments from 0 again. Resolves once there is something to watch. */
  startEncoder(): Promise<void>;
}

/** A broadcaster's origin on loopback, fed live by ffmpeg. Its files are only ever in memory. */
export async function startBroadcaster({ guide, signal, ...encoding }: Options): Promise<Broadcaster> {
  const files = new Map<string, unknown>();
  const arrivals = new EventEmitter();
  const http = fastify({ bodyLimit: 64 * 1024 ** 2, forceCloseConnections: true });
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
  http.put('/*', ({ url, body }) => {
    files.set(url, body);
    return arrivals.emit(url);
  });
  http.delete('/*', ({ url }) => files.delete(url));
  http.get('/*', ({ url }, reply) => reply.code(files.has(url) ? 200 : 404).send(files.get(url)));
  if (guide) http.get('/guide.xml', guide);
  signal.throwIfAborted();
  const origin = await http.listen({ host: BROADCASTER_HOST, port: 0, signal });

  let encoder = { stopping: new AbortController(), ended: Promise.resolve() };
  const broadcaster: Broadcaster = {
    streamUrl: origin + MASTER,
    guideUrl: `${origin}/guide.xml`,
    stopEncoder() {
      encoder.stopping.abort();
      return encoder.ended;
    },
    async startEncoder() {
      const stopping = new AbortController();
      encoder = { stopping, ended: runEncoder(encoding, origin, AbortSignal.any([signal, stopping.signal])) };
      await Promise.race([once(arrivals, MASTER), encoder.ended]);
    },
  };
  await broadcaster.startEncoder();
  return broadcaster;
}
