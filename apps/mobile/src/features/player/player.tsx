import { hasWarningArchive, type EventReplay, type SiteSpan } from '@tornado/model/archive-api';
import type { RadarView } from '@tornado/model/radar-view';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';
import { useLightningFeatures } from '../lightning/use-lightning-features';
import { useSoundingAction } from '../sounding/use-sounding-action';
import { Viewer } from '../viewer/viewer';
import { useViewerSession } from '../viewer/viewer-context';
import { ViewerProvider } from '../viewer/viewer-provider';
import { useWarningFeatures } from '../warnings/use-warning-features';
import { createArchiveFrameSource } from './archive-frame-source';
import { EventTimeline } from './event-timeline';
import { OfflineState, PlayerPage } from './player-page';
import { getSpanAround } from './player-span';
import { NoWarningArchiveBadge, PlayerTitle } from './player-title';
import { SpanTimeline } from './span-timeline';
import { TransportBar } from './transport-bar';
import { useArchiveWarningSource } from './use-archive-warning-source';
import { useTrackLayer } from './use-track-layer';

interface PlayerProps {
  /** Absent for a date and site. */
  replay?: EventReplay;
  initialSpan: SiteSpan;
  initialView: RadarView;
}

/** The viewer over a span of archived scans. */
export function Player({ replay, initialSpan, initialView }: PlayerProps) {
  const { api } = useServices();
  const isOnline = useIsOnline();
  const [{ span, view }, setPosition] = useState({ span: initialSpan, view: initialView });
  const source = useMemo(() => createArchiveFrameSource(api, span), [api, span]);

  const moveSpan = (currentView: RadarView, timeMs: number) =>
    setPosition({
      span: getSpanAround(currentView.siteId, timeMs),
      view: { ...currentView, frameTimeMs: timeMs },
    });

  return (
    <ViewerProvider key={source.key} source={source} initialView={view}>
      {isOnline ? (
        <PlayerViewer replay={replay} span={span} onMoveSpan={moveSpan} />
      ) : (
        <OfflinePage />
      )}
    </ViewerProvider>
  );
}

interface PlayerViewerProps extends Pick<PlayerProps, 'replay'> {
  span: SiteSpan;
  onMoveSpan: (view: RadarView, timeMs: number) => void;
}

function PlayerViewer({ replay, span, onMoveSpan }: PlayerViewerProps) {
  'use memo';
  const warnings = useWarningFeatures(useArchiveWarningSource(span));
  const trackLayer = useTrackLayer(replay?.track);
  const lightning = useLightningFeatures();
  const layers = useMemo(
    () => [lightning.layer, ...warnings.layers, trackLayer],
    [lightning.layer, warnings.layers, trackLayer],
  );
  const soundingAction = useSoundingAction();
  const hasWarnings = hasWarningArchive(span);

  return (
    <Viewer
      title={<PlayerTitle eventTitle={replay?.title} />}
      banner={hasWarnings ? warnings.banner : <NoWarningArchiveBadge />}
      layers={layers}
      actions={[soundingAction]}
      notices={lightning.notices}
      layerOptions={
        <View>
          {hasWarnings && warnings.layerOptions}
          {lightning.layerOptions}
        </View>
      }
      playback={
        <>
          {replay?.hasLifeChart ? (
            <EventTimeline replay={replay} />
          ) : (
            <SpanTimeline span={span} onMoveSpan={onMoveSpan} />
          )}
          <TransportBar />
        </>
      }
    />
  );
}

/** Inside the provider, so that the view is as it was when the connection returns. */
function OfflinePage() {
  const { viewerStore } = useViewerSession();
  useEffect(() => viewerStore.setState({ isPlaying: false }), [viewerStore]);
  return (
    <PlayerPage>
      <OfflineState />
    </PlayerPage>
  );
}
