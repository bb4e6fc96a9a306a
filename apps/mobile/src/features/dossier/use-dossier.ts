import { useQuery } from '@tanstack/react-query';
import { dossierSchema, getDossierFeature, getDossierPath } from '@tornado/model/dossier';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { MS_PER_MINUTE } from '@tornado/model/units';

import { useServices } from '../../services/services';

/** The server adds to tornadoes only, so the other dossiers make no request. */
export function useDossier({ id, type }: HistoricEvent, isUnlocked: boolean) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['dossier', id],
    queryFn: ({ signal }) =>
      api.requestJson(getDossierPath(id), dossierSchema, {
        signal,
        isAnonymous: getDossierFeature(id) === 'featuredStorms',
      }),
    enabled: isUnlocked && type === 'tornado',
    staleTime: MS_PER_MINUTE,
  });
}
