import type { ApiErrorBody } from '@tornado/model/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError } from '../database/connection-error.ts';

const RETRY_AFTER_SECONDS = 2;

/** An error whose status and body are meant for the client. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly statusCode: number;
  readonly body: ApiErrorBody;

  constructor(statusCode: number, body: ApiErrorBody, options?: ErrorOptions) {
    super(body.message, options);
    this.statusCode = statusCode;
    this.body = body;
  }
}

export function createNotFoundError(message: string): ApiError {
  return new ApiError(404, { code: 'not-found', message });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, body } = toApiError(error);
  // Refusals under load and work cancelled by a shutdown are not faults.
  const isExpected = body.code === 'busy' || !request.server.server.listening;
  if (statusCode >= 500 && !isExpected) request.log.error({ err: error }, 'Request failed');
  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  if (statusCode === 429) reply.header('retry-after', body.details?.retryAfterSeconds);
  return reply.code(statusCode).header('cache-control', 'no-store').send(body);
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  // Every other client wraps its network errors in an ApiError.
  if (isConnectionError(error)) {
    const message = 'The database is unavailable';
    return new ApiError(503, { code: 'database-unavailable', message });
  }

  // Only Fastify's own errors describe the request. An HTTP client's error also has a statusCode,
  // but that one is the upstream's.
  const { statusCode = 500, code = '', message } = error;
  if (String(code).startsWith('FST_') && statusCode < 500) {
    return new ApiError(statusCode, { code: 'invalid-request', message });
  }
  return new ApiError(500, { code: 'internal-error', message: 'Internal server error' });
}
