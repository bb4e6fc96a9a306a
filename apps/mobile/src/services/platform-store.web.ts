import type { Store } from './store';

/** Browsers have no store: tiers are bought in the phone app. */
export function createPlatformStore(): Store | undefined {
  return undefined;
}
