import { isFeedStale, type FeedResponse } from '@tornado/model/feed';

/**
 * - `fresh`: the only state in which an empty value may be reported as "none".
 * - `loading`: no response yet since a launch or a pause. A recent value may be present.
 * - `stale`: there is a value, but a request failed or the value is over 10 minutes old.
 * - `unavailable`: a request failed and there is no value.
 */
export type FeedFreshness = 'fresh' | 'loading' | 'stale' | 'unavailable';

interface FreshnessInputs {
  response: FeedResponse<unknown> | undefined;
  /** False while `response` is from an earlier launch, or its replacement is overdue. */
  isConfirmed: boolean;
  /** True when the device is offline or its latest request failed. */
  hasRequestFailed: boolean;
  nowMs: number;
}

export function getFeedFreshness(inputs: FreshnessInputs): FeedFreshness {
  const { response, isConfirmed, hasRequestFailed, nowMs } = inputs;
  if (response?.value === undefined) {
    return hasRequestFailed || response?.hasError ? 'unavailable' : 'loading';
  }
  if (hasRequestFailed || isFeedStale(response, nowMs)) return 'stale';
  return isConfirmed ? 'fresh' : 'loading';
}
