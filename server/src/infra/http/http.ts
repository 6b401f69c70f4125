import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import type { Endpoint } from '@movietv/domain/endpoint';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Settings } from '../../settings';
import { createAdmission, type Admit } from './admission';
import { serveAppLinks } from './app-links';
import { refuse } from './refusals';
import { sendSecurityHeaders } from './security-headers';
import type { Viewer } from './viewer';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 256 * 1024;

type FindViewer = (token: string | undefined) => Promise<Viewer | undefined>;

declare module 'fastify' {
  interface FastifyInstance {
    /** Every declared endpoint that is served. */
    endpoints: Endpoint[];
    findViewer: FindViewer;
    admit: Admit;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export type Http = FastifyInstance;

export async function createHttp(
  settings: Settings,
  log: FastifyBaseLogger,
  findViewer: FindViewer,
): Promise<Http> {
  const http = fastify({
    loggerInstance: log,
    // Fastify's own lines hold whole addresses, and those of playbacks are credentials.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: refuse,
  });
  http.decorate('endpoints', []);
  http.decorate('findViewer', findViewer);
  http.decorateRequest('viewer', null);
  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(serializerCompiler);
  http.setErrorHandler(refuse);
  http.removeContentTypeParser('text/plain');
  http.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  http.decorate('admit', await createAdmission(http, settings));
  sendSecurityHeaders(http, settings);
  if (settings.APP_ORIGINS.length > 0) {
    const methods = ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await http.register(cors, { origin: settings.APP_ORIGINS, methods, maxAge: 7200 });
  }
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'MovieTV', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  serveAppLinks(http, settings);
  await serveWebApp(http, settings.WEB_DIR);

  http.get('/openapi.json', { schema: { summary: 'This document', security: [] } }, () => http.swagger());
  return http;
}
