/** Fastify with what all routes share: validation, errors, headers, the request log and /openapi.json. */
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { Settings } from '../settings';
import { sendError } from './errors';
import { notFound } from './refusal';

export async function createHttp(settings: Settings): Promise<FastifyInstance> {
  const app: FastifyInstance = Fastify({
    logger: { level: settings.LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY ?? false,
    requestTimeout: 120_000,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Replies are built to their schemas in SQL, and the tests check each one, so none is checked here.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('address'), request, reply));

  // Many clients send the JSON content type with every request, whether or not it has a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );

  // The route's pattern stands for the address, which can hold an invite code or a search.
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) });
    done();
  });

  // Built once. @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  // Sessions travel in a header and never in a cookie, so another origin gains nothing by calling.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['x-server-time'],
    maxAge: 7200,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Runback', version: '1.0.0' },
      servers: [{ url: settings.PUBLIC_URL }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}
