import type { startBackend } from '@tornado/dev/backend';
import type { Tier } from '@tornado/model/tiers';

const DEV_STORAGE_NAME = 'dev-stand-in';

/** The browser storage of an app that has bought `tier`; undefined for Free. */
export async function createStorageState(
  backend: Pick<Awaited<ReturnType<typeof startBackend>>, 'createSession'>,
  origin: string,
  tier: Tier,
  storageName = DEV_STORAGE_NAME,
) {
  if (tier === 'free') return undefined;
  const session = { ...(await backend.createSession(tier)), ageMs: 0, deviceTimeMs: Date.now() };
  const localStorage = [{ name: `${storageName}.session`, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
