import { useMemo } from 'react';
import { View } from 'react-native';

import { useOutlookFeatures } from '../environment/use-outlook-features';
import { useLightningFeatures } from '../lightning/use-lightning-features';
import { useBeamLayer } from '../live/use-beam-layer';
import { useLiveConnection } from '../live/use-live-connection';
import { Viewer } from '../viewer/viewer';
import { useLiveWarningSource } from '../warnings/use-live-warning-source';
import { useWarningFeatures } from '../warnings/use-warning-features';
import { WarningLinkHandler } from '../warnings/warning-link-handler';
import { LiveSitePill } from './live-site-pill';
import { LocateButton } from './locate-button';
import type { RadarCache } from './radar-cache';
import { useLiveViewPersistence } from './stored-live-view';
import { useSiteLayer } from './use-site-layer';
import { useStoredScans } from './use-stored-scans';

/** The viewer with everything that only the live screen has. */
export function LiveViewer({ cache }: { cache: RadarCache }) {
  useLiveViewPersistence();
  useStoredScans(cache);
  const connection = useLiveConnection();
  const beamLayer = useBeamLayer();
  const siteLayer = useSiteLayer();
  const warningSource = useLiveWarningSource(connection.isConnected);
  const warnings = useWarningFeatures(warningSource);
  const outlooks = useOutlookFeatures();
  const lightning = useLightningFeatures();
  const layers = useMemo(
    () => [beamLayer, ...outlooks.layers, lightning.layer, ...warnings.layers, siteLayer],
    [beamLayer, outlooks.layers, lightning.layer, warnings.layers, siteLayer],
  );
  return (
    <>
      <Viewer
        title={<LiveSitePill />}
        banner={warnings.banner}
        layers={layers}
        notices={
          <>
            {lightning.notices}
            {outlooks.notices}
          </>
        }
        layerOptions={
          <View>
            {warnings.layerOptions}
            {lightning.layerOptions}
            {outlooks.layerOptions}
          </View>
        }
        mapButtons={
          <>
            {outlooks.mapButtons}
            <LocateButton />
          </>
        }
      />
      <WarningLinkHandler feed={warningSource.warnings} selection={warnings.selection} />
    </>
  );
}
