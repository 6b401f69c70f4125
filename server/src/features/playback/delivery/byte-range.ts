import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { ByteRange } from '../../../infra/storage/storage';

const UNSATISFIABLE = -1;
const MALFORMED = -2;

/**
 * Sets the status and headers for the part of a file that the request asks for, and gives that part,
 * or nothing if it lies outside the file. As HTTP allows, several ranges are answered with the whole file.
 */
export function answerRange(reply: FastifyReply, size: number): ByteRange | undefined {
  const { range: header } = reply.request.headers;
  const asked = header?.startsWith('bytes=') ? parseRange(size, header) : MALFORMED;
  if (asked === UNSATISFIABLE) {
    reply.code(416).header('content-range', `bytes */${size}`);
    return undefined;
  }
  const part = asked !== MALFORMED && asked.length === 1 ? asked[0] : undefined;
  if (part) reply.code(206).header('content-range', `bytes ${part.start}-${part.end}/${size}`);
  const { start, end } = part ?? { start: 0, end: size - 1 };
  reply.header('accept-ranges', 'bytes').header('content-length', end - start + 1);
  return { start, end };
}
