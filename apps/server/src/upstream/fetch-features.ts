import type { ParsedFeatures } from '@tornado/formats/feature-collection';

import type { ServerContext } from '../context.ts';
import type { RequestOptions } from './http-client.ts';
import { UpstreamError } from './upstream-error.ts';

/** Reads a GeoJSON feature collection and logs its malformed features. Throws UpstreamError. */
export async function fetchFeatures<Result extends ParsedFeatures<unknown>>(
  { httpClient, logger }: Pick<ServerContext, 'httpClient' | 'logger'>,
  url: string,
  options: RequestOptions,
  parseCollection: (json: unknown) => Result,
): Promise<Result> {
  const body = await httpClient.getBytes(url, options);
  let result: Result;
  try {
    result = parseCollection(JSON.parse(body.toString()));
  } catch (cause) {
    throw new UpstreamError(url, cause);
  }
  const [firstProblem] = result.problems;
  if (!firstProblem) return result;

  // A change of format must not pass for an empty feed.
  if (result.items.length === 0) throw new UpstreamError(url, new Error(firstProblem.message));
  logger.warn({ url, problemCount: result.problems.length }, firstProblem.message);
  return result;
}
