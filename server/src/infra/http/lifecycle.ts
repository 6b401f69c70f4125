import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Bus } from '../bus';
import type { Database } from '../database';

const IDLE_CHECK_MS = 100;

export function serveProbes(http: FastifyInstance, db: Database, bus: Bus): void {
  http.get('/health', { schema: { summary: 'Answers while the process runs', security: [] } }, () => ({
    ok: true,
  }));

  http.get(
    '/ready',
    { schema: { summary: '200 while PostgreSQL answers, else 503', security: [] } },
    async (_request, reply) => {
      const ok =
        bus.connected &&
        (await sql`select`.execute(db).then(
          () => true,
          () => false,
        ));
      return reply.code(ok ? 200 : 503).send({ ok });
    },
  );
}

/** Takes no new request, and gives those under way `seconds` to finish. */
export async function drain(http: FastifyInstance, seconds: number): Promise<void> {
  // Node closes only the connections that are idle at that moment. The rest would stay open as keep-alive.
  const idleCheck = setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => http.server.closeAllConnections(), seconds * 1000);
  await http.close();
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
