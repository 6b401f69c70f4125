import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type Expression, type RawBuilder } from 'kysely';
import pg from 'pg';
import { KEEP_ALIVE, type Database } from './database';
import type { Log } from './log';

const CHANNEL = 'bus';
const RECONNECT_MS = 500;

/** A kind of message between server processes. As JSON, a message must stay under 8,000 bytes. */
export interface Topic<Message> {
  name: string;
  /** Never set: it only carries the type. */
  message?: Message;
}

export interface Bus {
  /** While this is false, messages are being missed. */
  readonly connected: boolean;
  subscribe<Message>(topic: Topic<Message>, listener: (message: Message) => void): void;
  /** Whatever relies on hearing every message must be dropped when this is called. */
  onLost(listener: () => void): void;
  close(): Promise<void>;
}

/** Every process hears it, this one too. From a transaction, it goes out on commit. */
export async function publish<Message>(db: Database, topic: Topic<Message>, message: Message): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify([topic.name, message])})`.execute(db);
}

/** SQL: `publish`, as part of the statement that makes the message. */
export const publishing = <Message>(topic: Topic<Message>, json: Expression<Message>): RawBuilder<void> =>
  sql`pg_notify(${CHANNEL}, json_build_array(${topic.name}::text, ${json})::text)`;

export async function openBus(connectionString: string, log: Log): Promise<Bus> {
  const events = new EventEmitter();
  const lost = Symbol('lost');
  let client: pg.Client | undefined;
  let closed = false;

  async function connect(): Promise<void> {
    const next = new pg.Client({ connectionString, ...KEEP_ALIVE });
    next.on('error', (err) => log.warn({ err }, 'lost the bus connection'));
    next.on('notification', ({ payload = '' }) => events.emit(...(JSON.parse(payload) as [string, unknown])));
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    if (closed) return next.end();
    client = next;
    next.once('end', () => void reconnect());
  }

  async function reconnect(): Promise<void> {
    client = undefined;
    events.emit(lost);
    while (!closed && !client) {
      await connect().catch(() => sleep(RECONNECT_MS));
    }
  }

  await connect();
  return {
    get connected() {
      return client !== undefined;
    },
    subscribe: (topic, listener) => void events.on(topic.name, listener),
    onLost: (listener) => void events.on(lost, listener),
    async close() {
      closed = true;
      await client?.end();
    },
  };
}
