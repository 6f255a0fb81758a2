import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { API_PREFIX } from '@porescore/core/contract/route';
import Fastify, { LogController, type FastifyInstance, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { replyWithError } from './error-replies';
import { tooManyRequests } from './errors';
import type { Settings } from './settings';
import { dropUnstorableText } from './storable-text';
import { MINUTE, SECOND } from './time';

const MAX_BODY_BYTES = 512 * 1024;

const CONTENT_SECURITY = {
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  fontSrc: ["'self'", 'data:'],
  workerSrc: ["'self'", 'blob:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  imgSrc: ["'self'", 'blob:', 'data:'],
  // It would break a server that is tried over plain HTTP on the local network.
  upgradeInsecureRequests: null,
};

/** A route's pattern only: a real address can hold a search, a sign-in code or a member's id. */
function describeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url ?? '(no route)' };
}

export async function createHttpServer(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      serializers: { req: describeRequest },
      redact: ['err.detail', 'err.where', 'err.params', 'err.query'],
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 2 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith(API_PREFIX)) reply.header('cache-control', 'no-store');
    // Many clients label every request as JSON, with a body or without.
    const { headers } = request;
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type'];
  });
  app.addHook('preValidation', dropUnstorableText);
  app.addHook('onResponse', async (request, reply) => {
    const entry = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log[request.url.startsWith(API_PREFIX) ? 'info' : 'debug'](entry, 'request');
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: CONTENT_SECURITY },
    // Signing in with Apple or Google answers through a pop-up.
    crossOriginOpenerPolicy: false,
  });
  await app.register(compress, { threshold: 4096, globalDecompression: false });
  await app.register(rateLimit, { global: false });
  app.addHook(
    'onRequest',
    app.rateLimit({
      max: settings.REQUESTS_PER_MINUTE,
      timeWindow: MINUTE,
      errorResponseBuilder: (_request, { ttl }) => tooManyRequests(Math.ceil(ttl / SECOND)),
    }),
  );
  await app.register(swagger, {
    openapi: {
      info: { title: 'Pore Score API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => app.swagger());
  return app;
}
