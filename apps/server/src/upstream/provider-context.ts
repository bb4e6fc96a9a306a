import type { ServerContext } from '../context.ts';
import type { ProviderSettings } from '../settings.ts';

/** What a provider's client may use. It has no database or secret, so `check:feeds` can supply it. */
export interface ProviderContext extends Pick<ServerContext, 'httpClient' | 'clock' | 'logger'> {
  settings: ProviderSettings;
}
