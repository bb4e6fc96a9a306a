import type { ReactNode } from 'react';

import { StateView } from '../../ui/state-view';
import type { FeedState } from '../feeds/use-feed';

interface MissingWarningsProps {
  feed: FeedState<unknown>;
  /** States that there is no warning. It is shown only when the feed is fresh. */
  children: ReactNode;
}

export function MissingWarnings({ feed, children }: MissingWarningsProps) {
  if (feed.freshness === 'fresh') return children;
  if (feed.freshness === 'loading') return <StateView state="loading" title="Checking warnings" />;
  return (
    <StateView
      state="offline"
      title="Can’t get warnings"
      message="A warning may be in force. Check NOAA Weather Radio or local TV."
      action={{ label: 'Try again', onPress: () => void feed.refetchValue() }}
    />
  );
}
