import type { Endpoint, Result, Role, ValidInput } from '@movietv/domain/endpoint';
import { ApiError, errorBody, errorStatuses, type ErrorCode } from '@movietv/domain/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Viewer } from './viewer';

type Call<E extends Endpoint> = ValidInput<E> & {
  viewer: E['role'] extends 'anyone' ? null : Viewer;
  file: E extends { file: object } ? Buffer : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

const ROLE_ERRORS: Record<Role, ErrorCode[]> = {
  anyone: [],
  account: ['sign_in_required'],
  viewer: ['sign_in_required', 'deletion_pending'],
  editor: ['sign_in_required', 'deletion_pending', 'forbidden'],
};

/** Answers a declared endpoint. The caller's role is checked first, before the body is read. */
export function serve<E extends Endpoint>(
  http: FastifyInstance,
  endpoint: E,
  handle: (call: Call<E>) => Result<E> | Promise<Result<E>>,
): void {
  const { method, path, role, file, output } = endpoint;
  http.endpoints.push(endpoint);
  http.route({
    method,
    url: path,
    schema: schemaOf(endpoint),
    bodyLimit: file?.maxBytes,
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      await http.admit(request, role, file ? 'files' : 'requests');
    },
    onResponse({ log }, { statusCode, elapsedTime }, done) {
      log.info({ method, route: path, status: statusCode, ms: Math.round(elapsedTime) }, 'answered');
      done();
    },
    async handler(request, reply) {
      const { params, query, body, viewer } = request;
      if (file && !Buffer.isBuffer(body)) {
        throw new ApiError('invalid_input', { fields: { file: 'Send the file itself as the body' } });
      }
      const call = { params, query, body, file: file && body, viewer, request, reply };
      const result = await handle(call as unknown as Call<E>);
      return output ? result : reply.code(204).send();
    },
  });
}

function schemaOf({
  summary,
  role,
  params,
  query,
  body,
  file,
  output,
  errors = [],
}: Endpoint): FastifySchema {
  const codes = [
    ...new Set<ErrorCode>(['invalid_input', 'too_many_requests', ...ROLE_ERRORS[role], ...errors]),
  ];
  const listed = codes.map((code) => `${errorStatuses[code]} \`${code}\``).join(', ');
  return {
    summary,
    security: role === 'anyone' ? [] : [{ session: role === 'editor' ? ['editor'] : [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(file && {
      consumes: ['application/octet-stream'],
      body: z.unknown().describe(`Up to ${file.maxBytes} bytes`),
    }),
    response: {
      ...(output ? { 200: output } : { 204: z.undefined().describe('Done') }),
      default: errorBody.extend({ code: z.string() }).describe(listed),
    },
  };
}
