import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { HistoricEvent } from '@tornado/model/historic-event';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MARGIN, SIZE, SPACING } from '../../ui/tokens';
import type { Catalogue } from '../archive/catalogue-store';
import { FloatingControl, MapArea } from '../map/floating-controls';
import { useFormat } from '../settings/use-format';
import { DossierBody } from './dossier-body';
import { createEventFormat } from './event-format';
import { EventMap } from './event-map';
import { RadarButton } from './radar-button';
import type { useDossier } from './use-dossier';

const MAP_HEIGHT = 270;
const TOP_BAR_HEIGHT = SIZE.touchTarget + 2 * SPACING.sm;

interface DossierViewProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  dossierQuery: ReturnType<typeof useDossier>;
}

export function DossierView({ event, catalogue, dossierQuery }: DossierViewProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const [isMapScrolledAway, setIsMapScrolledAway] = useState(false);
  usePreventRemove(isMapExpanded, () => setIsMapExpanded(false));

  const unitFormat = useFormat();
  const format = useMemo(
    () => createEventFormat(unitFormat, event.timeZone),
    [unitFormat, event.timeZone],
  );
  const importedTrack = dossierQuery.data?.survey?.track;
  const mappedEvent = useMemo(
    () => (importedTrack?.length ? { ...event, path: importedTrack } : event),
    [event, importedTrack],
  );

  return (
    <MapArea style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View
        style={[
          styles.topBar,
          { paddingTop: insets.top + SPACING.sm, left: insets.left, right: insets.right },
          isMapScrolledAway && styles.solidBar,
        ]}
      >
        <FloatingControl>
          <IconButton
            icon={ChevronLeft}
            label="Back"
            variant="floating"
            onPress={() => navigation.goBack()}
          />
        </FloatingControl>
        {isMapScrolledAway ? (
          <Text variant="heading" numberOfLines={1} style={styles.fill}>
            {event.name}
          </Text>
        ) : (
          <FloatingControl>
            <IconButton
              icon={isMapExpanded ? Minimize : Maximize}
              label={isMapExpanded ? 'Close the full map' : 'Open the full map'}
              variant="floating"
              onPress={() => setIsMapExpanded(!isMapExpanded)}
            />
          </FloatingControl>
        )}
      </View>

      {isMapExpanded ? (
        <EventMap isFullScreen event={mappedEvent} catalogue={catalogue} format={format} />
      ) : (
        <>
          <ScrollView
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setIsMapScrolledAway(nativeEvent.contentOffset.y > MAP_HEIGHT - TOP_BAR_HEIGHT)
            }
          >
            {/* The small map takes no touches, so that a drag on it scrolls the page. */}
            <View style={[styles.smallMap, { height: MAP_HEIGHT + insets.top }]}>
              <EventMap event={mappedEvent} catalogue={catalogue} format={format} />
            </View>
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
        </>
      )}
    </MapArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  topBar: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: MARGIN.map,
    paddingBottom: SPACING.sm,
  },
  solidBar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.page },
  smallMap: { pointerEvents: 'none', borderBottomWidth: 1, borderBottomColor: colors.line },
  column: {
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: MARGIN.page,
  },
  body: { gap: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xl },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
