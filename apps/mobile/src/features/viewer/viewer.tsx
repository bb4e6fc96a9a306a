import { getPaneProducts } from '@tornado/model/radar-view';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createLazyScreen } from '../../navigation/lazy-screen';
import { createThemedStyles } from '../../ui/theme';
import type { ArViewProps } from '../ar/ar-view';
import { useArMode } from '../ar/use-ar-mode';
import { useCustomProductUpdates } from '../forge/use-custom-product-updates';
import { useMomentActions } from '../library/use-moment-actions';
import { CoupletChart } from '../life-chart/couplet-chart';
import { MapArea } from '../map/floating-controls';
import { MarkerSheet } from '../rotation/marker-sheet';
import { CoupletsChip, OfficialMarkerOptions } from '../rotation/rotation-controls';
import { RotationSummary } from '../rotation/rotation-summary';
import type { Storm3dViewProps } from '../storm-3d/storm-3d-view';
import { useStorm3dMode } from '../storm-3d/use-storm-3d-mode';
import { StormMotionBar } from '../storm-motion/storm-motion-bar';
import { ToolButtons, ToolReadout } from '../tools/tool-controls';
import { DisplayOptions } from './controls/display-options';
import { LayersButton } from './controls/layers-button';
import { PanesButton } from './controls/panes-button';
import { PlaybackBar } from './controls/playback-bar';
import type { ViewerAction } from './layout/action-stack';
import { Dock } from './layout/dock';
import { MapControls } from './layout/map-controls';
import { SidePanel } from './layout/side-panel';
import { useViewerLayout } from './layout/use-viewer-layout';
import type { MapLayer } from './map-layer';
import { RadarPanes } from './radar-panes';
import { LoadingIndicator } from './status/loading-indicator';
import { ViewerNotice } from './status/viewer-notice';
import { useLoopTimer } from './use-loop-timer';
import { useViewerSession, useViewerState } from './viewer-context';
import { hasTwoPanes } from './viewer-store';

/** What one screen adds to the viewer. A feature that every screen gets is added in `Viewer`. */
interface ViewerProps {
  /** Top left: what is on screen. */
  title: ReactNode;
  /** Top right. */
  banner?: ReactNode;
  /** Banners under the top row. */
  notices?: ReactNode;
  /** Drawn over the radar in every pane, bottom to top. */
  layers?: MapLayer[];
  /** Rows at the top of the layers sheet. */
  layerOptions?: ReactNode;
  /** Round buttons at the bottom left, above the layers button. */
  mapButtons?: ReactNode;
  /** The labelled stack at the bottom right. */
  actions?: ViewerAction[];
  /** Readouts between the legend and the pickers. */
  readouts?: ReactNode;
  /** Chips after the product and tilt pickers. */
  chips?: ReactNode;
  /** Replaces the play button, timeline and time. */
  playback?: ReactNode;
  /** Removes 3D and AR, for a source that holds one sweep. */
  is2dOnly?: boolean;
  /** The saved moment on screen. Its shares are deleted with it. */
  momentId?: string;
}

const Storm3dView = createLazyScreen<'Storm3dView', Storm3dViewProps>(
  'Storm3dView',
  () => import('../storm-3d/storm-3d-view'),
);
const ArView = createLazyScreen<'ArView', ArViewProps>('ArView', () => import('../ar/ar-view'));
const NO_LAYERS: MapLayer[] = [];

/** The radar in 2D, 3D or AR, with its controls. It must be inside a `ViewerProvider`. */
export function Viewer(props: ViewerProps) {
  'use memo';
  const { title, banner, layers = NO_LAYERS, is2dOnly } = props;
  const playback = props.playback ?? <PlaybackBar />;
  // A saved moment holds its own patches, so it outlasts edits and the tier.
  useCustomProductUpdates(!is2dOnly);
  const storm3d = useStorm3dMode();
  const ar = useArMode();
  const moment = useMomentActions(layers, props.momentId);
  const actions = [...(is2dOnly ? [] : ar.actions), ...(props.actions ?? []), ...moment.actions];
  const mapActions = is2dOnly ? actions : [storm3d.action, ...actions];
  const notices = (
    <>
      {props.notices}
      {moment.notice}
    </>
  );

  if (ar.mode) return <ArView {...ar.mode} {...{ title, banner, notices, layers }} />;
  return (
    <>
      {storm3d.is3d ? (
        <Storm3dView {...{ title, banner, notices, layers, actions, playback }} />
      ) : (
        <MapViewer {...props} notices={notices} actions={mapActions} playback={playback} />
      )}
      {moment.sheets}
    </>
  );
}

function MapViewer({
  title,
  banner,
  notices,
  layers = [],
  layerOptions,
  mapButtons,
  actions = [],
  readouts,
  chips,
  playback,
}: ViewerProps) {
  'use memo';
  const styles = useStyles();
  const { hasSidePanel, isShort, mapInsets } = useViewerLayout();
  const Panel = hasSidePanel ? SidePanel : Dock;
  const chartedCouplet = useViewerState((state) => state.chartedCouplet);
  const isSplit = useViewerState(hasTwoPanes);
  const isStormRelative = useViewerState(({ view }) => getPaneProducts(view).includes('SRV'));
  const session = useViewerSession();
  useLoopTimer(session, session.isVisible);

  return (
    <View style={[styles.screen, hasSidePanel && styles.row]}>
      <MapArea style={styles.panes}>
        <RadarPanes layers={layers} insets={mapInsets} />
        <LoadingIndicator />
        <MapControls
          title={title}
          banner={banner}
          notices={
            <>
              <ViewerNotice />
              {notices}
              <RotationSummary />
            </>
          }
          mapButtons={
            <>
              <ToolButtons />
              {mapButtons}
              <LayersButton>
                {layerOptions}
                <OfficialMarkerOptions />
                <DisplayOptions />
              </LayersButton>
            </>
          }
          actions={hasSidePanel && isShort ? [] : actions}
          isCompact={isSplit}
        />
      </MapArea>
      <Panel
        actions={actions}
        readouts={
          <>
            <ToolReadout />
            {isStormRelative && <StormMotionBar />}
            {readouts}
          </>
        }
        chips={
          <>
            <CoupletsChip />
            <PanesButton />
            {chips}
          </>
        }
        playback={
          <>
            {chartedCouplet && <CoupletChart couplet={chartedCouplet} />}
            {playback}
          </>
        }
      />
      <MarkerSheet />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  row: { flexDirection: 'row' },
  panes: { flex: 1 },
}));
