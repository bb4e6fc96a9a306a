import { installHeadersSchema } from '@tornado/model/install';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';

/**
 * Returns the key under which a feature stores the data of the requesting install. Only the holder
 * of the device secret can produce it, so it also proves ownership. Each `scope` gets an unrelated
 * key, so one feature's rows cannot be joined to another's. Never store it beside a user id.
 */
export function getInstallKey(
  { computeKeyedHash }: Pick<ServerContext, 'computeKeyedHash'>,
  { headers }: Pick<FastifyRequest, 'headers'>,
  scope: 'shares' | 'push' | 'diagnostics',
): string {
  const { data } = installHeadersSchema.safeParse(headers);
  if (!data) {
    const message = 'Headers x-install-id and x-device-secret must be UUIDs';
    throw new ApiError(400, { code: 'invalid-request', message });
  }
  return computeKeyedHash(`install-${scope}`, data['x-install-id'], data['x-device-secret']);
}
