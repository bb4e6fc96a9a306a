import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { MS_PER_HOUR } from '@tornado/model/units';

import { useServices } from '../../services/services';
import { fetchCatalogueUpdate, loadCatalogue, type Catalogue } from './catalogue-store';

const CATALOGUE_KEY = ['catalogue'];

/** Undefined only while it is read from the device. Updates arrive in the background. */
export function useCatalogue(): Catalogue | undefined {
  const services = useServices();
  const queryClient = useQueryClient();
  const { data: catalogue } = useQuery({
    queryKey: CATALOGUE_KEY,
    queryFn: () => loadCatalogue(services),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });

  async function applyUpdate(revision: string): Promise<null> {
    const update = await fetchCatalogueUpdate(services, revision);
    if (update) queryClient.setQueryData(CATALOGUE_KEY, update);
    return null;
  }
  useQuery({
    queryKey: ['catalogue-update'],
    queryFn: catalogue ? () => applyUpdate(catalogue.revision) : skipToken,
    staleTime: MS_PER_HOUR,
  });

  return catalogue;
}
