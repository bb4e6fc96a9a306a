import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { decodeCrossSection, type SectionLine } from '@tornado/model/cross-section';
import { getCrossSectionPath } from '@tornado/model/grid-api';
import { getProductKey, isCustomProduct, type Product } from '@tornado/model/product';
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
    product,
    path: getCrossSectionPath(picture.address, product, line),
    scan: { siteId: picture.address.siteId, startTimeMs: picture.scan.startTimeMs },
  };
  const [request, setRequest] = useState(latestRequest);
  const { path, scan } = request;
  const productKey = getProductKey(request.product);
  const fetchBytes = (signal: AbortSignal) =>
    isCustomProduct(request.product)
      ? api.requestBytes(path, { signal })
      : fetchVolumeBytes({ api, source }, scan, path, signal);
  const query = useQuery({
    queryKey: ['cross-section', path, productKey],
    queryFn: async ({ signal }) => ({
      productKey,
      section: decodeCrossSection(await fetchBytes(signal)),
    }),
    staleTime: Infinity,
    gcTime: MS_PER_MINUTE,
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const isOutdated = path !== latestRequest.path || productKey !== getProductKey(product);
  if (!query.isFetching && isOutdated) setRequest(latestRequest);
  return query;
}
