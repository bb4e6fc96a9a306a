import { tierRefusalSchema, type Feature } from '@tornado/model/tiers';

import type { ApiClient } from './api-client';

/** Returns the feature that the server refused to this tier, or undefined for any other error. */
export function getRefusedFeature(error: unknown): Feature | undefined {
  return tierRefusalSchema.safeParse(error).data?.details.feature;
}

/** Returns a client that also reports each tier refusal to `onRefusal`. */
export function observeTierRefusals(
  api: ApiClient,
  onRefusal: (feature: Feature) => void,
): ApiClient {
  function reportRefusal(error: unknown): never {
    const feature = getRefusedFeature(error);
    if (feature) onRefusal(feature);
    throw error;
  }
  return {
    ...api,
    requestJson: (path, schema, options) =>
      api.requestJson(path, schema, options).catch(reportRefusal),
    requestBytes: (path, options) => api.requestBytes(path, options).catch(reportRefusal),
  };
}
