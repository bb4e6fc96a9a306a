import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '../../ui/chip';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { EventBrowser } from './event-browser';
import { useCatalogue } from './use-catalogue';

/** On a narrower screen the chip drops its icon, so that the title fits on one line. */
const MIN_ICON_SCREEN_WIDTH = 375;

export function ArchiveScreen() {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const catalogue = useCatalogue();
  const { runIfUnlocked } = useFeatureGate('archivedRadar');
  return (
    <Page
      title="Archive"
      isScrollable={false}
      trailing={
        <Chip
          label="Date & site"
          icon={width / fontScale >= MIN_ICON_SCREEN_WIDTH ? CalendarClock : undefined}
          style={styles.chip}
          trailing={<LockBadge feature="archivedRadar" />}
          onPress={() => runIfUnlocked(() => navigation.navigate('DateAndSite'))}
        />
      }
    >
      {catalogue ? (
        <EventBrowser catalogue={catalogue} />
      ) : (
        <StateView state="loading" title="Loading" />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '60%' } });
