import { useMemo } from 'react';

import { Viewer } from '../viewer/viewer';
import { LiveSitePill } from './live-site-pill';
import { LocateButton } from './locate-button';
import { useLiveViewPersistence } from './stored-live-view';
import { useSiteLayer } from './use-site-layer';

/** The viewer with everything that only the live screen has. */
export function LiveViewer() {
  useLiveViewPersistence();
  const siteLayer = useSiteLayer();
  const layers = useMemo(() => [siteLayer], [siteLayer]);
  return <Viewer title={<LiveSitePill />} layers={layers} mapButtons={<LocateButton />} />;
}
