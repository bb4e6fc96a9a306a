import type { Discussion } from '@tornado/model/outlook';
import type { Warning } from '@tornado/model/warning';

import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../settings/use-format';
import { WATCH_DASH } from '../warnings/warning-overlay';
import { getWarningStyle } from '../warnings/warning-style';
import { AreaKey } from './area-key';
import { getDiscussionStroke } from './discussion-overlay';
import { formatSubject } from './discussion-text';
import type { ItemFeed } from './use-environment-feeds';
import { getWatchName } from './watch-overlay';

interface AreaListProps {
  watches: ItemFeed<Warning>;
  discussions: ItemFeed<Discussion>;
  /** Receives a watch's `id` or a discussion's `productId`. */
  onSelect: (id: string) => void;
}

export function AreaList({ watches, discussions, onSelect }: AreaListProps) {
  const themeName = useTheme().name;
  const { formatTime } = useFormat();
  return (
    <>
      {watches.items.map((watch) => (
        <ListRow
          key={watch.id}
          leading={
            <AreaKey
              stroke={{
                color: getWarningStyle(watch).lineColors[themeName],
                width: 2,
                dash: WATCH_DASH,
              }}
            />
          }
          title={getWatchName(watch)}
          subtitle={`${watch.areaName}\nUntil ${formatTime(watch.expiryTimeMs)}`}
          onPress={() => onSelect(watch.id)}
        />
      ))}
      <EmptyRow feed={watches} subject="watches" />
      {discussions.items.map((discussion) => (
        <ListRow
          key={discussion.productId}
          leading={<AreaKey stroke={getDiscussionStroke(themeName)} />}
          title={`Discussion ${discussion.number}`}
          subtitle={`${formatSubject(discussion)}\nUntil ${formatTime(discussion.expiryTimeMs)}`}
          onPress={() => onSelect(discussion.productId)}
        />
      ))}
      <EmptyRow feed={discussions} subject="discussions" />
    </>
  );
}

function EmptyRow({ feed, subject }: { feed: ItemFeed<unknown>; subject: string }) {
  if (feed.items.length > 0) return null;
  if (feed.freshness === 'loading') return <ListRow title={`Loading ${subject}`} />;
  return feed.freshness === 'fresh' && <ListRow title={`No ${subject} right now`} />;
}
