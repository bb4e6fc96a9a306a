import compress from '@fastify/compress';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import type { Settings } from '../settings.ts';
import { createNotFoundError, handleError } from './api-error.ts';

const PREFLIGHT_MAX_AGE_SECONDS = 86_400;
const CHECKS_PER_REQUEST_TIMEOUT = 20;

export type App = ReturnType<typeof createApp>;

export function createApp(logger: FastifyBaseLogger, settings: Settings) {
  // Fastify's request log holds each URL and client address, which must not be recorded.
  const logController = new LogController({ disableRequestLogging: true });
  // By default, an unfinished body holds its socket forever.
  const requestTimeout = settings.REQUEST_TIMEOUT_MS;
  const app = Fastify({
    loggerInstance: logger,
    logController,
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout,
    // Node limits its headers timeout by the value given here, and Fastify's replaces it afterwards.
    http: {
      requestTimeout,
      connectionsCheckingInterval: Math.ceil(requestTimeout / CHECKS_PER_REQUEST_TIMEOUT),
    },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('No such route');
  });
  return app.withTypeProvider<ZodTypeProvider>();
}

export async function registerPlugins(app: App): Promise<void> {
  // Any origin is allowed because requests are authorised by bearer token, never by cookie.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['content-location', 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: { info: { title: 'Tornado Radar Weather API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
