import { useMemo } from 'react';
import { View } from 'react-native';

import { useOutlookFeatures } from '../environment/use-outlook-features';
import { useLightningFeatures } from '../lightning/use-lightning-features';
import { useBeamLayer } from '../live/use-beam-layer';
import { useLiveConnection } from '../live/use-live-connection';
import { useRoadFloodFeatures } from '../road-flood/use-road-flood-features';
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
  'use memo';
  useLiveViewPersistence();
  useStoredScans(cache);
  const connection = useLiveConnection();
  const beamLayer = useBeamLayer();
  const siteLayer = useSiteLayer();
  const warningSource = useLiveWarningSource(connection.isConnected);
  const warnings = useWarningFeatures(warningSource);
  const outlooks = useOutlookFeatures();
  const lightning = useLightningFeatures();
  const flood = useRoadFloodFeatures();
  const layers = useMemo(
    () => [
      beamLayer,
      ...outlooks.layers,
      ...flood.layers,
      lightning.layer,
      ...warnings.layers,
      ...flood.pressLayers,
      siteLayer,
    ],
    [
      beamLayer,
      outlooks.layers,
      flood.layers,
      lightning.layer,
      warnings.layers,
      flood.pressLayers,
      siteLayer,
    ],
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
            {flood.notices}
          </>
        }
        layerOptions={
          <View>
            {warnings.layerOptions}
            {lightning.layerOptions}
            {flood.layerOptions}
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
