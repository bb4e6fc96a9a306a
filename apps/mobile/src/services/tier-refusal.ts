import { tierRefusalSchema, type Feature } from '@tornado/model/tiers';

import type { ApiClient } from './api-client';

/** Returns the feature that the server refused to this tier, or undefined for any other error. */
export function getRefusedFeature(error: unknown): Feature | undefined {
  return tierRefusalSchema.safeParse(error).data?.details.feature;
}

/**
 * Returns a client that also reports each tier refusal to `onRefusal`. Anonymous requests are
 * exempt: no tier would help them, and a scan that has just left the live loop must not put the
 * Paywall over live radar.
 */
export function observeTierRefusals(
  api: ApiClient,
  onRefusal: (feature: Feature) => void,
): ApiClient {
  async function observeResponse<Value>(response: Promise<Value>, isAnonymous = false) {
    try {
      return await response;
    } catch (error) {
      const feature = getRefusedFeature(error);
      if (feature && !isAnonymous) onRefusal(feature);
      throw error;
    }
  }
  return {
    ...api,
    requestJson: (path, schema, options) =>
      observeResponse(api.requestJson(path, schema, options), options?.isAnonymous),
    requestBytes: (path, options) =>
      observeResponse(api.requestBytes(path, options), options?.isAnonymous),
  };
}
