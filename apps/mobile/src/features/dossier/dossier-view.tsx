import { usePreventRemove } from '@react-navigation/native';
import type { HistoricEvent } from '@tornado/model/historic-event';
import { NO_INSETS, type Insets } from '@tornado/render/camera';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../../ui/theme';
import { PAGE_COLUMN, SPACING } from '../../ui/tokens';
import { useScreenFit } from '../../ui/use-screen-fit';
import type { Catalogue } from '../archive/catalogue-store';
import { MapArea } from '../map/floating-controls';
import { useFormat } from '../settings/use-format';
import { FactCardButton } from '../share/fact-card-button';
import { DossierBody } from './dossier-body';
import { createDossierCard } from './dossier-card';
import { DossierTopBar, TOP_BAR_HEIGHT } from './dossier-top-bar';
import { createEventFormat } from './event-format';
import { EventMap } from './event-map';
import { RadarButton } from './radar-button';
import type { useDossier } from './use-dossier';

const MAP_HEIGHT = 270;

interface DossierViewProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  dossierQuery: ReturnType<typeof useDossier>;
}

export function DossierView({ event, catalogue, dossierQuery }: DossierViewProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { isLandscape } = useScreenFit();
  const insets = useSafeAreaInsets();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [isMapScrolledAway, setIsMapScrolledAway] = useState(false);
  usePreventRemove(isMapExpanded, () => setIsMapExpanded(false));

  const unitFormat = useFormat();
  const format = useMemo(
    () => createEventFormat(unitFormat, event.timeZone),
    [unitFormat, event.timeZone],
  );
  const survey = dossierQuery.data?.survey ?? null;
  const importedTrack = survey?.track;
  const mappedEvent = useMemo(
    () => (importedTrack?.length ? { ...event, path: importedTrack } : event),
    [event, importedTrack],
  );

  const renderMap = (mapInsets: Insets) => (
    <EventMap event={mappedEvent} catalogue={catalogue} format={format} insets={mapInsets} />
  );
  const hasSmallMap = !isLandscape && !isMapExpanded;
  const topBar = (
    <DossierTopBar
      title={hasSmallMap && isMapScrolledAway ? event.name : undefined}
      insets={isLandscape && !isMapExpanded ? { ...insets, right: 0 } : insets}
      isMapExpanded={isMapExpanded}
      onToggleMap={() => {
        setIsMapExpanded(!isMapExpanded);
        setIsMapScrolledAway(false);
      }}
      shareButton={
        <FactCardButton
          sheetTitle="Share this storm"
          fileName={`${event.id}.png`}
          createCard={() =>
            createDossierCard({ event: mappedEvent, catalogue, survey, format, theme })
          }
        />
      }
    />
  );

  if (isMapExpanded) {
    return (
      <MapArea style={styles.page}>
        {topBar}
        {renderMap(insets)}
      </MapArea>
    );
  }
  return (
    <MapArea style={[styles.page, isLandscape && styles.row, { paddingRight: insets.right }]}>
      {isLandscape ? (
        <View style={styles.sideMap}>
          {topBar}
          {renderMap({ ...insets, right: 0 })}
        </View>
      ) : (
        topBar
      )}
      <View style={[styles.fill, isLandscape && { paddingTop: insets.top }]}>
        <ScrollView
          tabIndex={0}
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) =>
            setIsMapScrolledAway(nativeEvent.contentOffset.y > MAP_HEIGHT - TOP_BAR_HEIGHT)
          }
        >
          {hasSmallMap && (
            // It takes no touches, so that a drag on it scrolls the page.
            <View style={[styles.smallMap, { height: MAP_HEIGHT + insets.top }]}>
              {renderMap({ ...NO_INSETS, top: insets.top })}
            </View>
          )}
          <View
            style={[
              styles.column,
              styles.body,
              !event.isRadarEra && { marginBottom: insets.bottom },
            ]}
          >
            <DossierBody
              event={event}
              catalogue={catalogue}
              dossierQuery={dossierQuery}
              format={format}
            />
          </View>
        </ScrollView>
        {event.isRadarEra && (
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
            <View style={styles.column}>
              <RadarButton eventId={event.id} />
            </View>
          </View>
        )}
      </View>
    </MapArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideMap: { width: '45%', borderRightWidth: 1, borderRightColor: colors.line },
  smallMap: { pointerEvents: 'none', borderBottomWidth: 1, borderBottomColor: colors.line },
  column: PAGE_COLUMN,
  body: { gap: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
