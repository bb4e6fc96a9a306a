import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { decodeCrossSection, type SectionLine } from '@tornado/model/cross-section';
import { getCrossSectionPath } from '@tornado/model/grid-api';
import type { Product } from '@tornado/model/product';
import { MS_PER_MINUTE } from '@tornado/model/units';
import { useState } from 'react';

import { useServices } from '../../../services/services';
import { useViewerSession } from '../../viewer/viewer-context';
import type { VolumePicture } from './volume-picture';
import { fetchVolumeBytes } from './volume-plan';

/** One request runs at a time, and the next takes the latest line, so a drag never builds a queue. */
export function useCrossSection(picture: VolumePicture, product: Product, line: SectionLine) {
  const { api } = useServices();
  const { source } = useViewerSession();
  const latestRequest = {
    path: getCrossSectionPath(picture.address, product, line),
    scan: { siteId: picture.address.siteId, startTimeMs: picture.scan.startTimeMs },
  };
  const [{ path, scan }, setRequest] = useState(latestRequest);
  const query = useQuery({
    queryKey: ['cross-section', path],
    queryFn: async ({ signal }) =>
      decodeCrossSection(await fetchVolumeBytes({ api, source }, scan, path, signal)),
    staleTime: Infinity,
    gcTime: MS_PER_MINUTE,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  if (!query.isFetching && path !== latestRequest.path) setRequest(latestRequest);
  return query;
}
