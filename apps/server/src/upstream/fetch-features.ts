import type { ParsedFeatures } from '@tornado/formats/feature-collection';
import { FormatError } from '@tornado/model/problem';

import type { ServerContext } from '../context.ts';
import type { RequestOptions } from './http-client.ts';

/** Downloads and parses a GeoJSON feature collection, and logs its malformed features. */
export async function fetchFeatures<Result extends ParsedFeatures<unknown>>(
  { httpClient, logger }: Pick<ServerContext, 'httpClient' | 'logger'>,
  url: string,
  options: RequestOptions,
  parseCollection: (json: unknown) => Result,
): Promise<Result> {
  const body = await httpClient.getBytes(url, options);
  const result = parseCollection(JSON.parse(body.toString()));
  const [firstProblem] = result.problems;
  if (!firstProblem) return result;

  // A change of format must not pass for an empty feed.
  if (result.items.length === 0) throw new FormatError(`${url}: ${firstProblem.message}`);
  logger.warn({ url, problemCount: result.problems.length }, firstProblem.message);
  return result;
}
