import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/theme';
import { MapArea } from '../map/floating-controls';
import { DisplayOptions } from './controls/display-options';
import { LayersButton } from './controls/layers-button';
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
}

/** The radar map with its controls. It must be inside a `ViewerProvider`. */
export function Viewer({
  title,
  banner,
  notices,
  layers = [],
  layerOptions,
  mapButtons,
  actions = [],
  readouts,
  chips,
  playback = <PlaybackBar />,
}: ViewerProps) {
  const styles = useStyles();
  const { hasSidePanel, mapInsets } = useViewerLayout();
  const Panel = hasSidePanel ? SidePanel : Dock;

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
            </>
          }
          mapButtons={
            <>
              {mapButtons}
              <LayersButton>
                {layerOptions}
                <DisplayOptions />
              </LayersButton>
            </>
          }
          actions={actions}
        />
      </MapArea>
      <Panel readouts={readouts} chips={chips} playback={playback} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  row: { flexDirection: 'row' },
  panes: { flex: 1 },
}));
