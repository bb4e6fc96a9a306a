import { parseSettings, type Environment } from '@tornado/server/settings';

/** Throws if `environment` leaves any address at its default, which is a real provider's. */
export function assertNoDefaultAddress(environment: Environment): void {
  const names = Object.entries(parseSettings(environment))
    .filter(
      ([name, value]) => !environment[name] && typeof value === 'string' && value.includes('://'),
    )
    .map(([name]) => name);
  if (names.length > 0) throw new Error(`${names.join(', ')} must be set to a stand-in's address`);
}
