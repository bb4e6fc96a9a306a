import { createRadarView, type RadarView } from '@tornado/model/radar-view';
import { NO_INSETS } from '@tornado/render/camera';
import Radar from 'lucide-react-native/icons/radar';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useServices } from '../../../services/services';
import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../../ui/max-font-scale';
import { StateView } from '../../../ui/state-view';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { FloatingControl, MapArea } from '../../map/floating-controls';
import { createLiveFrameSource } from '../../radar/live-frame-source';
import { LiveSitePill } from '../../radar/live-site-pill';
import { createRadarCache, type RadarCache } from '../../radar/radar-cache';
import { STORED_LIVE_VIEW } from '../../radar/stored-live-view';
import { useRestoredScans } from '../../radar/use-stored-scans';
import { SitePicker } from '../../sites/site-picker';
import { Legend } from '../../viewer/controls/legend';
import type { FrameSource } from '../../viewer/frames/frame-source';
import type { MapLayer } from '../../viewer/map-layer';
import { RadarPanes } from '../../viewer/radar-panes';
import { LoadingIndicator } from '../../viewer/status/loading-indicator';
import { ViewerNotice } from '../../viewer/status/viewer-notice';
import { useViewerState } from '../../viewer/viewer-context';
import { ViewerProvider } from '../../viewer/viewer-provider';

/** The newest scan may be in progress, and not have every product yet. */
const SCAN_COUNT = 2;
const NO_LAYERS: MapLayer[] = [];
/** A preview is about a third as tall as the Radar tab, and should show the same storms. */
const ZOOM_REDUCTION = 1.5;
const MIN_ZOOM = 5;

function getPlainView(view: RadarView): RadarView {
  const zoom = Math.max(MIN_ZOOM, view.camera.zoom - ZOOM_REDUCTION);
  return {
    ...view,
    camera: { ...view.camera, zoom },
    secondProduct: null,
    showsCouplets: false,
    showsOfficialMarkers: false,
    showsStormTracks: false,
  };
}

interface RadarPreviewProps {
  /** What differs from the Radar tab's view. It is applied again whenever its identity changes. */
  view: Partial<RadarView>;
  /** Shown under the legend, inside the preview's `ViewerProvider`. */
  children?: ReactNode;
}

/** A preview has no loop, so it does not download one. */
function limitToNewestScans(source: FrameSource): FrameSource {
  return {
    ...source,
    key: 'preview',
    async fetchScanList(siteId, signal) {
      const scanList = await source.fetchScanList(siteId, signal);
      return { ...scanList, scans: scanList.scans.slice(-SCAN_COUNT) };
    },
  };
}

/** The newest scan of the Radar tab's site and area, with its legend, age and failures. */
export function RadarPreview({ view, children }: RadarPreviewProps) {
  const styles = useStyles();
  const services = useServices();
  const { api, keyValueStore } = services;
  const cache = useMemo(() => createRadarCache(services), [services]);
  const source = useMemo(() => limitToNewestScans(createLiveFrameSource(api, cache)), [api, cache]);
  const [baseView, setBaseView] = useState(() => keyValueStore.getValue(STORED_LIVE_VIEW));
  // The map subscribes to the viewer's state, so an edit need not render it a second time from here.
  const map = useMemo(() => <PreviewMap cache={cache} />, [cache]);

  return (
    <View testID="radar-preview" style={styles.frame}>
      {baseView ? (
        <ViewerProvider source={source} initialView={{ ...getPlainView(baseView), ...view }}>
          <ViewUpdater view={view} />
          <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
            {map}
            {children}
          </MaxFontScaleContext>
        </ViewerProvider>
      ) : (
        <SiteChooser onChoose={setBaseView} />
      )}
    </View>
  );
}

function ViewUpdater({ view }: Pick<RadarPreviewProps, 'view'>) {
  const updateView = useViewerState((state) => state.updateView);
  useLayoutEffect(() => updateView(view), [updateView, view]);
  return null;
}

function PreviewMap({ cache }: { cache: RadarCache }) {
  const styles = useStyles();
  useRestoredScans(cache);
  return (
    <>
      <MapArea style={styles.fill}>
        <RadarPanes layers={NO_LAYERS} insets={NO_INSETS} />
        <LoadingIndicator />
        <FloatingControl style={styles.sitePill}>
          <LiveSitePill />
        </FloatingControl>
        <FloatingControl style={styles.notice}>
          <ViewerNotice />
        </FloatingControl>
      </MapArea>
      <View style={styles.legend}>
        <Legend />
      </View>
    </>
  );
}

function SiteChooser({ onChoose }: { onChoose: (view: RadarView) => void }) {
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <ScrollView contentContainerStyle={styles.chooser}>
      <StateView
        state="empty"
        icon={Radar}
        title="No radar to preview on"
        action={{ label: 'Choose a radar', onPress: () => setIsPickerOpen(true) }}
      />
      <SitePicker
        isOpen={isPickerOpen}
        onSelect={(site, center) => onChoose(createRadarView(site, center))}
        onClose={() => setIsPickerOpen(false)}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1, overflow: 'hidden' },
  sitePill: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
  notice: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs, left: SPACING.xs },
  legend: { paddingBottom: SPACING.xxs },
  chooser: { flexGrow: 1 },
}));
