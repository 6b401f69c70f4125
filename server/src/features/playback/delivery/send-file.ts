import { once } from 'node:events';
import { notFound } from '@movietv/domain/errors';
import type { FastifyReply } from 'fastify';
import type { CachedFile } from '../../../infra/storage/file-cache';
import type { Storage } from '../../../infra/storage/storage';
import { answerRange } from './byte-range';

/** A client that takes no byte for this long is cut off, so that it holds no memory or file for good. */
const STALLED_MS = 60_000;

export function sendBytes(reply: FastifyReply, bytes: Buffer): void {
  const part = answerRange(reply, bytes.length);
  reply.send(part && bytes.subarray(part.start, part.end + 1));
}

/** Settles only when the connection no longer needs the file's bytes. */
export async function sendFile(
  reply: FastifyReply,
  storage: Storage,
  key: string,
  file: CachedFile | undefined,
): Promise<void> {
  if (!file) throw notFound();
  if (file.bytes) {
    sendBytes(reply, file.bytes);
  } else {
    const part = answerRange(reply, file.size);
    reply.send(part && (await storage.stream(key, part)));
  }
  const { raw: response } = reply;
  if (response.writableFinished || response.destroyed) return;
  response.setTimeout(STALLED_MS);
  await once(response, 'close');
}
