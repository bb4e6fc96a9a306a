import { useMemo } from 'react';

import { Viewer } from '../viewer/viewer';
import { useLiveWarningSource } from '../warnings/use-live-warning-source';
import { useWarningFeatures } from '../warnings/use-warning-features';
import { WarningLinkHandler } from '../warnings/warning-link-handler';
import { LiveSitePill } from './live-site-pill';
import { LocateButton } from './locate-button';
import { useLiveViewPersistence } from './stored-live-view';
import { useSiteLayer } from './use-site-layer';

/** The viewer with everything that only the live screen has. */
export function LiveViewer() {
  useLiveViewPersistence();
  const siteLayer = useSiteLayer();
  const warningSource = useLiveWarningSource();
  const warnings = useWarningFeatures(warningSource);
  const layers = useMemo(() => [...warnings.layers, siteLayer], [warnings.layers, siteLayer]);
  return (
    <>
      <Viewer
        title={<LiveSitePill />}
        banner={warnings.banner}
        layers={layers}
        layerOptions={warnings.layerOptions}
        mapButtons={<LocateButton />}
      />
      <WarningLinkHandler feed={warningSource.warnings} selection={warnings.selection} />
    </>
  );
}
