import { getBeamHeightM, getSlantRangeM } from '@tornado/science/beam-geometry';
import { formatAzimuth, getCompassPoint } from '@tornado/science/compass';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../ui/button';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { BUNDLE_REVISION } from '../viewer/frames/frame-source';
import { ViewerSheet } from '../viewer/layout/viewer-sheet';
import { getPictureScan } from '../viewer/use-scan-query';
import {
  useFrameState,
  useViewerFormat,
  useViewerSession,
  useViewerState,
} from '../viewer/viewer-context';
import type { RotationMarker } from './marker';
import { describeDebris, describeMarker, type MarkerFact } from './marker-description';
import { MarkerRows } from './marker-rows';
import { DEBRIS_TEXT_COLORS } from './rotation-colors';
import { TownsAheadSection } from './towns-ahead-section';
import { useCouplets } from './use-couplets';
import { useOfficialMarkers } from './use-official-markers';

/** About 25 km across a phone: the hook and its couplet. */
const MARKER_ZOOM = 10;
/** The width of a large mesocyclone. */
const MAX_NEARBY_DISTANCE_M = 6000;

/** At the default text size. */
const MIN_THREE_COLUMN_WIDTH = 340;

/** Marker detail. It keeps the marker that was tapped, also when a newer sweep arrives. */
export function MarkerSheet() {
  const { viewerStore } = useViewerSession();
  const format = useViewerFormat();
  const marker = useViewerState((state) => state.selectedMarker);
  const origin = marker?.type === 'couplet' ? 'Found by this app, not official' : 'Official (NWS)';
  return (
    <ViewerSheet
      title={marker ? describeMarker(marker, format).title : ''}
      subtitle={marker ? `${origin} · ${format.formatTime(marker.timeMs)}` : undefined}
      isOpen={marker !== null}
      onClose={() => viewerStore.setState({ selectedMarker: null })}
    >
      {marker && <MarkerDetail marker={marker} />}
    </ViewerSheet>
  );
}

function MarkerDetail({ marker }: { marker: RotationMarker }) {
  const styles = useStyles();
  const { viewerStore } = useViewerSession();
  const hasOtherScans = useFrameState(({ scans }) => scans[0]?.revision !== BUNDLE_REVISION);
  const format = useViewerFormat();
  const { width, fontScale } = useWindowDimensions();
  const factWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.3%';
  const debrisColor = DEBRIS_TEXT_COLORS[useTheme().name];
  const positionFacts = usePositionFacts(marker);
  const { facts, evidence, motion } = describeMarker(marker, format);
  const debrisText = marker.type === 'couplet' ? describeDebris(marker.feature, format) : null;

  const zoomToMarker = () => {
    const { view, updateView } = viewerStore.getState();
    const { lat, lon } = marker.feature;
    updateView({ camera: { lat, lon, zoom: Math.max(view.camera.zoom, MARKER_ZOOM) } });
    viewerStore.setState({ selectedMarker: null });
  };

  return (
    <View style={styles.detail}>
      {debrisText && (
        <View accessible style={[styles.debris, { borderColor: debrisColor }]}>
          <Text variant="bodyStrong" style={{ color: debrisColor }}>
            Possible debris
          </Text>
          <Text variant="detail">{debrisText}</Text>
        </View>
      )}
      <View style={styles.facts}>
        {[...facts, ...positionFacts].map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.fact, { width: factWidth }]}
          >
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="heading" isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.buttons}>
        <Button
          label="Zoom to marker"
          icon={ZoomIn}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={zoomToMarker}
        />
        {marker.type === 'couplet' && hasOtherScans && (
          <Button
            label="Show life chart"
            icon={ChartColumn}
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={() =>
              viewerStore.setState({ chartedCouplet: marker.feature, selectedMarker: null })
            }
          />
        )}
      </View>
      <TownsAheadSection marker={marker} officialMotion={motion} />
      <Section
        title="Evidence"
        footnote="Heights are above the radar, which sees nothing under its lowest beam. A marker is not a warning, and doesn’t confirm a tornado."
      >
        {evidence.map((sentence) => (
          <Text key={sentence}>{sentence}</Text>
        ))}
      </Section>
      <NearbyMarkers marker={marker} />
    </View>
  );
}

function usePositionFacts({ type, feature }: RotationMarker): MarkerFact[] {
  const { formatDistance, formatBeamHeight } = useViewerFormat();
  const site = useViewerState((state) => state.site);
  const lowestTiltDeg =
    useFrameState((state) => getPictureScan(state)?.detail?.cuts[0]?.tiltDeg) ?? NaN;
  const rangeM = getDistanceM(site, feature);
  const azimuthDeg = getBearingDeg(site, feature);
  const beamHeightM =
    type === 'couplet'
      ? feature.beamHeightM
      : getBeamHeightM(getSlantRangeM(rangeM, lowestTiltDeg), lowestTiltDeg);
  return [
    { label: `Range from ${site.id}`, value: formatDistance(rangeM) },
    { label: 'Azimuth', value: `${formatAzimuth(azimuthDeg)} ${getCompassPoint(azimuthDeg)}` },
    { label: 'Beam height', value: formatBeamHeight(beamHeightM) },
  ];
}

/** Markers of one circulation overlap on the map, so each links to the others. */
function NearbyMarkers({ marker }: { marker: RotationMarker }) {
  const { viewerStore } = useViewerSession();
  const couplets = useCouplets();
  const { tvs, mesocyclones } = useOfficialMarkers();
  const nearbyMarkers = [...couplets.markers, ...tvs.markers, ...mesocyclones.markers].filter(
    ({ type, feature }) =>
      type !== marker.type && getDistanceM(marker.feature, feature) <= MAX_NEARBY_DISTANCE_M,
  );
  if (nearbyMarkers.length === 0) return null;
  return (
    <Section title="Nearby markers">
      <MarkerRows
        markers={nearbyMarkers}
        onSelect={(selectedMarker) => viewerStore.setState({ selectedMarker })}
      />
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  detail: { gap: SPACING.lg },
  debris: {
    gap: 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  fact: { paddingRight: SPACING.xxs },
}));
