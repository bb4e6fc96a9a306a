import { findFeaturedStorm } from '@tornado/model/catalogue-featured';
import { loadBundledEvents } from '@tornado/server/history/event-record';

export async function inspectCatalogue(): Promise<object> {
  const events = (await loadBundledEvents()).map(({ isRadarEra, ...facts }) => ({
    ...facts,
    featured: findFeaturedStorm(facts.id) !== undefined,
    radarEra: isRadarEra,
  }));
  return { events };
}
