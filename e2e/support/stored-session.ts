import type { startBackend } from '@tornado/dev/backend';
import type { Tier } from '@tornado/model/tiers';

/** Where the dev entry's secure storage keeps the session in a browser. */
const SESSION_STORAGE_KEY = 'dev-stand-in.session';

/** The browser storage of an app that has bought `tier`; undefined for Free. */
export async function createStorageState(
  backend: Awaited<ReturnType<typeof startBackend>>,
  origin: string,
  tier: Tier,
) {
  if (tier === 'free') return undefined;
  const session = { ...(await backend.createSession(tier)), ageMs: 0, deviceTimeMs: Date.now() };
  const localStorage = [{ name: SESSION_STORAGE_KEY, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
