import type { StormReport } from '@tornado/model/storm-report';
import { selectActiveWarnings, selectWarningsAt } from '@tornado/model/warning';
import { getVisibleBounds } from '@tornado/render/camera';
import { doPolygonsIntersectBounds } from '@tornado/science/polygons';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { useIsAwaitingPicture } from '../viewer/status/use-is-awaiting-picture';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';
import { AlertSheet } from './alert-sheet';
import { EXPIRY_CHECK_INTERVAL_MS } from './use-map-time';
import type { WarningSelection } from './use-warning-selection';
import { useWarningTextPrefetch } from './use-warning-text';
import { WarningListSheet } from './warning-list-sheet';
import { FeedStatusPill, WarningPill } from './warning-pill';
import type { WarningSource } from './warning-source';

interface WarningBannerProps {
  source: WarningSource;
  selection: WarningSelection;
  onSelectReport: (report: StormReport) => void;
}

/** The pill and its sheets. On live radar they describe the present, whichever frame is shown. */
export function WarningBanner({ source, selection, onSelectReport }: WarningBannerProps) {
  const feed = source.warnings;
  const { isLive } = useViewerSession().source;
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const camera = useViewerState((state) => state.view.camera);
  const viewport = useViewerState((state) => state.viewport);
  const [isListOpen, setIsListOpen] = useState(false);

  const warnings = useFrameState(
    useShallow(({ picture }) => {
      if (isLive) return selectActiveWarnings(feed.value ?? [], nowMs);
      return picture && selectWarningsAt(feed.value ?? [], picture.timeMs);
    }),
  );
  const warningsInView = useMemo(() => {
    const bounds = getVisibleBounds(camera, viewport);
    return (warnings ?? []).filter(({ polygons }) => doPolygonsIntersectBounds(polygons, bounds));
  }, [warnings, camera, viewport]);
  const shouldPrefetchTexts = !useIsAwaitingPicture() && isLive;
  useWarningTextPrefetch(shouldPrefetchTexts ? warningsInView.map(source.getTextPath) : []);

  // A replay has no time, and so no warnings, until its first picture.
  if (!warnings) return null;

  const { selectedWarning, openWarning, closeWarning, zoomToWarning } = selection;
  const currentVersion = warnings.find(({ id }) => id === selectedWarning?.id);
  const [worstWarning] = warningsInView;
  return (
    <>
      {worstWarning ? (
        <WarningPill
          warning={worstWarning}
          isStale={feed.freshness === 'stale'}
          onPress={() => openWarning(worstWarning)}
        />
      ) : (
        <FeedStatusPill feed={feed} warnings={warnings} onPress={() => setIsListOpen(true)} />
      )}
      <WarningListSheet
        isOpen={isListOpen && !selectedWarning}
        feed={feed}
        warnings={warnings}
        warningsInView={warningsInView}
        onSelect={openWarning}
        onClose={() => setIsListOpen(false)}
      />
      <AlertSheet
        source={source}
        warning={currentVersion ?? selectedWarning}
        isInForce={currentVersion !== undefined}
        onSelectReport={onSelectReport}
        onZoom={(warning) => {
          setIsListOpen(false);
          zoomToWarning(warning);
        }}
        onOpenList={() => {
          setIsListOpen(true);
          closeWarning();
        }}
        onClose={closeWarning}
      />
    </>
  );
}
