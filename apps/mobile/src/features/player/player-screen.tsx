import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { findFeaturedStormAt, getReplayFeature } from '@tornado/model/archive-access';
import type { EventReplay } from '@tornado/model/archive-api';
import { createRadarView, type RadarView } from '@tornado/model/radar-view';
import { findSite } from '@tornado/model/sites';
import { useState } from 'react';

import type { RootStackParamList } from '../../navigation/routes';
import { ApiError } from '../../services/api-client';
import { describeFailure } from '../../services/describe-failure';
import { useServices } from '../../services/services';
import { useIsOnline } from '../../services/use-device-status';
import { StateView } from '../../ui/state-view';
import { LockedState } from '../paywall/locked-state';
import { useFeatureGate } from '../paywall/use-feature-gate';
import { NO_ARCHIVED_RADAR_MESSAGE } from '../viewer/status/viewer-notice';
import { useEventReplay } from './archive-queries';
import { Player } from './player';
import { OfflineState, PlayerPage } from './player-page';
import { getSpanAround } from './player-span';

/** About 45 km across a phone, which holds a supercell. */
const TORNADO_ZOOM = 9.1;
/** About 400 km, for a hurricane, a derecho or an outbreak. */
const REGION_ZOOM = 6;

export function PlayerScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Player'>) {
  const { params } = route;
  // Navigating here again, for example from a link, starts a new player.
  const key = JSON.stringify(params);
  return 'eventId' in params ? (
    <EventPlayer key={key} eventId={params.eventId} />
  ) : (
    <ViewPlayer key={key} view={params.view} />
  );
}

/** A view within a featured storm's free hours opens as that storm. */
function ViewPlayer({ view }: { view: RadarView }) {
  const { clock } = useServices();
  const { isUnlocked } = useFeatureGate('archivedRadar');
  const [timeMs] = useState(() =>
    view.frameTimeMs === 'live' ? clock.getTimeMs() : view.frameTimeMs,
  );
  const initialView = { ...view, frameTimeMs: timeMs };

  const featuredStorm = findFeaturedStormAt(view.siteId, timeMs);
  if (featuredStorm) return <EventPlayer eventId={featuredStorm.eventId} view={initialView} />;
  if (!isUnlocked) return <LockedPage />;
  return <Player initialSpan={getSpanAround(view.siteId, timeMs)} initialView={initialView} />;
}

interface EventPlayerProps {
  eventId: string;
  /** Defaults to the event's worst moment. */
  view?: RadarView;
}

function EventPlayer(props: EventPlayerProps) {
  const { isUnlocked } = useFeatureGate(getReplayFeature(props.eventId));
  return isUnlocked ? <UnlockedEventPlayer {...props} /> : <LockedPage />;
}

function UnlockedEventPlayer({ eventId, view }: EventPlayerProps) {
  const { data: replay, error, refetch } = useEventReplay(eventId);
  if (!replay) {
    return (
      <PlayerPage>
        <MissingReplayState error={error} onRetry={() => void refetch()} />
      </PlayerPage>
    );
  }
  return (
    <Player replay={replay} initialSpan={replay} initialView={view ?? createEventView(replay)} />
  );
}

function MissingReplayState({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState />;
  if (!error) return <StateView state="loading" title="Finding this storm’s radar" />;
  if (error instanceof ApiError && error.status === 404) {
    return <StateView state="empty" title={NO_ARCHIVED_RADAR_MESSAGE} />;
  }
  return (
    <StateView
      state="error"
      title="Can’t reach the radar archive"
      message={describeFailure(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

function LockedPage() {
  return (
    <PlayerPage>
      <LockedState feature="archivedRadar" />
    </PlayerPage>
  );
}

function createEventView({ siteId, focus, hasLifeChart }: EventReplay): RadarView {
  const { lat, lon, timeMs } = focus;
  return {
    ...createRadarView(findSite(siteId)!),
    frameTimeMs: timeMs,
    camera: { lat, lon, zoom: hasLifeChart ? TORNADO_ZOOM : REGION_ZOOM },
    showsCouplets: hasLifeChart,
    // These would cover the debris ball and be mistaken for the recorded path.
    showsOfficialMarkers: false,
    showsStormTracks: false,
  };
}
