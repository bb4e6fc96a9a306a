import { useRoute, type RouteProp } from '@react-navigation/native';
import { createRadarView } from '@tornado/model/radar-view';
import { useMemo, useState } from 'react';

import type { TabParamList } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { findNearestSite } from '../sites/nearest-site';
import { ViewerProvider } from '../viewer/viewer-provider';
import { FirstSiteChooser } from './first-site-chooser';
import { createLiveFrameSource } from './live-frame-source';
import { LiveViewer } from './live-viewer';
import { createRadarCache } from './radar-cache';
import { STORED_LIVE_VIEW } from './stored-live-view';

export function RadarScreen() {
  const services = useServices();
  const { api, keyValueStore } = services;
  const cache = useMemo(() => createRadarCache(services), [services]);
  const source = useMemo(() => createLiveFrameSource(api, cache), [api, cache]);
  const [initialView, setInitialView] = useState(() => keyValueStore.getValue(STORED_LIVE_VIEW));

  // A notification can be tapped before any radar has been chosen.
  const warningLink = useRoute<RouteProp<TabParamList, 'Radar'>>().params?.warningLink;
  const linkedSite = !initialView && warningLink && findNearestSite(warningLink);
  if (linkedSite) setInitialView(createRadarView(linkedSite, warningLink));

  if (!initialView) return <FirstSiteChooser source={source} onChoose={setInitialView} />;
  return (
    <ViewerProvider source={source} initialView={initialView}>
      <LiveViewer cache={cache} />
    </ViewerProvider>
  );
}
