import { useNavigation } from '@react-navigation/native';
import { ARCHIVE_START_MS } from '@tornado/model/archive-api';
import type { LatLon } from '@tornado/model/geo';
import { createRadarView } from '@tornado/model/radar-view';
import type { RadarSite } from '@tornado/model/site';
import { findSite } from '@tornado/model/sites';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '@tornado/model/units';
import Radar from 'lucide-react-native/icons/radar';
import { useState } from 'react';

import { useServices } from '../../services/services';
import { useCurrentTimeMs } from '../../services/use-current-time';
import { useIsOnline } from '../../services/use-device-status';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Page } from '../../ui/page';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { STORED_LIVE_VIEW } from '../radar/stored-live-view';
import { createTimeFormat } from '../settings/time-format';
import { SitePicker } from '../sites/site-picker';
import { DateTimeField } from './date-time-field';

const ZONE_OPTIONS = [
  { value: 'site', label: 'Time at the radar' },
  { value: 'utc', label: 'UTC' },
] as const;

interface SiteChoice {
  site: RadarSite;
  center: LatLon;
}

/** Opens the Archive Player at any site and time. */
export function DateAndSiteScreen() {
  const navigation = useNavigation();
  const { keyValueStore } = useServices();
  const { runIfUnlocked } = useFeatureGate('archivedRadar');
  const isOnline = useIsOnline();
  const nowMs = useCurrentTimeMs(MS_PER_MINUTE);

  const [choice, setChoice] = useState<SiteChoice | undefined>(() => {
    const site = findSite(keyValueStore.getValue(STORED_LIVE_VIEW)?.siteId ?? '');
    return site && { site, center: site };
  });
  const [timeMs, setTimeMs] = useState<number | null>(nowMs - MS_PER_DAY - (nowMs % MS_PER_HOUR));
  const [zone, setZone] = useState<'site' | 'utc'>('site');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const timeError = findTimeError(timeMs, nowMs);
  const view =
    choice && timeMs !== null && !timeError
      ? { ...createRadarView(choice.site, choice.center), frameTimeMs: timeMs }
      : undefined;

  return (
    <Page
      title="Date & site"
      onBack={() => navigation.goBack()}
      footer={
        <>
          {!isOnline && <Banner tone="offline" message="The Archive Player needs a connection." />}
          <Button
            label="Open radar"
            icon={Radar}
            disabled={!view || !isOnline}
            onPress={() => view && runIfUnlocked(() => navigation.navigate('Player', { view }))}
          />
        </>
      }
    >
      <Section title="Radar site">
        <Card variant="rows">
          <ListRow
            testID="archive-site"
            title={choice ? `${choice.site.id} · ${choice.site.name}` : 'Choose a radar'}
            subtitle="Search by town, state or radar ID"
            onPress={() => setIsPickerOpen(true)}
          />
        </Card>
      </Section>
      {choice && (
        <Section
          title="Date and time"
          footnote="The archive begins in June 1991. Most radars began later in the 1990s, and all have gaps."
        >
          <SegmentedControl
            label="Time zone"
            options={ZONE_OPTIONS}
            value={zone}
            onChange={setZone}
          />
          <DateTimeField
            timeMs={timeMs}
            timeZone={zone === 'utc' ? 'UTC' : choice.site.timeZone}
            allowedSpan={{ startTimeMs: ARCHIVE_START_MS, endTimeMs: nowMs }}
            onChange={setTimeMs}
          />
          <Text variant="detail" color={timeError ? 'danger' : 'text'} aria-live="polite">
            {view ? describeTime(view.frameTimeMs, choice.site) : timeError}
          </Text>
        </Section>
      )}
      <SitePicker
        isOpen={isPickerOpen}
        selectedSite={choice?.site}
        onSelect={(site, center) => setChoice({ site, center })}
        onClose={() => setIsPickerOpen(false)}
      />
    </Page>
  );
}

function findTimeError(timeMs: number | null, nowMs: number): string | null {
  if (timeMs === null) return 'Enter a full date and time.';
  if (timeMs < ARCHIVE_START_MS) return 'Choose a date from June 1991 onward.';
  return timeMs > nowMs ? 'Choose a time in the past.' : null;
}

/** In both zones, because an evening storm falls on the next day in UTC. */
function describeTime(timeMs: number, { timeZone }: RadarSite): string {
  return [timeZone, 'UTC'].map((zone) => createTimeFormat(zone).formatDateTime(timeMs)).join('\n');
}
