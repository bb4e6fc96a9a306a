import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Chip } from '../../ui/chip';
import { Page } from '../../ui/page';
import { StateView } from '../../ui/state-view';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { EventBrowser } from './event-browser';
import { useCatalogue } from './use-catalogue';

export function ArchiveScreen() {
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const { runIfUnlocked } = useFeatureGate('archivedRadar');
  return (
    <Page
      title="Archive"
      isScrollable={false}
      trailing={
        <Chip
          label="Date & site"
          icon={CalendarClock}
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
