import { useNavigation } from '@react-navigation/native';
import { getDefaultCamera } from '@tornado/model/radar-view';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS, SIZE, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { SitePicker } from '../sites/site-picker';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useViewerFormat, useViewerSession, useViewerState } from '../viewer/viewer-context';

interface PlayerTitleProps {
  eventTitle: string | undefined;
  /** Makes the text a plain label. */
  isSiteFixed?: boolean;
}

/** The back button, and what is being replayed. Tapping the text changes the radar. */
export function PlayerTitle({ eventTitle, isSiteFixed }: PlayerTitleProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useViewerFormat();
  const { runIfUnlocked } = useFeatureGate('archivedRadar');
  const site = useViewerState((state) => state.site);
  const { viewerStore, is3d } = useViewerSession();
  const date = useViewerState(({ view }) =>
    view.frameTimeMs === 'live' ? '' : formatDate(view.frameTimeMs),
  );
  const { isNarrow } = useViewerLayout();
  const showsSiteId = !is3d || !isNarrow;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = (
    <>
      <Text variant="bodyStrong" numberOfLines={2}>
        {eventTitle ?? 'Archive'}
      </Text>
      <Text variant="caption" color="muted">
        {showsSiteId ? `${date} · ${site.id}` : date}
      </Text>
    </>
  );

  return (
    <View style={[styles.pill, styles.title]}>
      {!is3d && <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />}
      {isSiteFixed ? (
        <View style={styles.text}>{text}</View>
      ) : (
        <Touchable
          testID="player-title"
          accessibilityHint="Changes the radar site"
          style={[styles.text, is3d && styles.textAlone]}
          onPress={() => runIfUnlocked(() => setIsPickerOpen(true))}
        >
          {text}
        </Touchable>
      )}
      <SitePicker
        isOpen={isPickerOpen}
        selectedSite={site}
        onSelect={(newSite, center) => {
          const { view, selectSite } = viewerStore.getState();
          // An event stays in view from its new radar.
          selectSite(newSite, eventTitle ? view.camera : getDefaultCamera(center));
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

/** In place of the warning pill, whose "No warnings in view" would be untrue. */
export function NoWarningArchiveBadge() {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.badge]}>
      <Text variant="caption" color="muted">
        {'Warnings not\narchived'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 1 },
  text: { flexShrink: 1, paddingVertical: SPACING.xxs, paddingRight: SPACING.md },
  textAlone: { paddingLeft: SPACING.md },
  badge: { paddingHorizontal: SPACING.lg },
}));
