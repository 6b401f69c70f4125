import { promisify } from 'node:util';
import fastify from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, register } from 'prom-client';
import type { Core } from './core';
import type { Http } from './http/http';

/** Measures this process for Prometheus, which reads it on a port that the public is never given. */
export async function serveMetrics(
  { db, pool }: Core,
  http: Http,
  address: { host: string; port: number },
): Promise<void> {
  collectDefaultMetrics();

  const requests = new Histogram({
    name: 'movietv_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
  });
  http.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    requests.observe({ method, route: routeOptions.url ?? 'other', status: statusCode }, elapsedTime / 1000);
    done();
  });

  async function countJobs(condition: string): Promise<number> {
    const { rows } = await sql<{
      count: number;
    }>`select count(*) from graphile_worker.jobs where ${sql.raw(condition)}`.execute(db);
    return rows[0]?.count ?? 0;
  }

  gauge(
    'connections',
    'Open connections, chat sockets included',
    promisify(http.server.getConnections.bind(http.server)),
  );
  gauge('database_waiting', 'Queries that wait for a connection', () => Promise.resolve(pool.waitingCount));
  gauge('jobs_due', 'Jobs that wait for a worker', () =>
    countJobs('locked_at is null and attempts = 0 and run_at <= now()'),
  );
  gauge('jobs_failing', 'Jobs whose last attempt failed', () => countJobs('last_error is not null'));

  await fastify()
    .get('/metrics', async (_request, reply) =>
      reply.type(register.contentType).send(await register.metrics()),
    )
    .listen(address);
}

function gauge(name: string, help: string, read: () => Promise<number>): void {
  new Gauge({
    name: `movietv_${name}`,
    help,
    async collect() {
      // The other figures matter most when the database is down.
      this.set(await read().catch(() => NaN));
    },
  });
}
