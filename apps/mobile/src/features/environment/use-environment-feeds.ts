import {
  DISCUSSIONS_ENDPOINT,
  OUTLOOKS_ENDPOINT,
  selectOutlook,
  type Discussion,
  type Outlook,
  type OutlookProduct,
} from '@tornado/model/outlook';
import { MS_PER_MINUTE } from '@tornado/model/units';
import {
  ACTIVE_WARNINGS_ENDPOINT,
  isWatch,
  selectActiveWarnings,
  type Warning,
} from '@tornado/model/warning';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { useFeed, type FeedState } from '../feeds/use-feed';
import { EXPIRY_CHECK_INTERVAL_MS } from '../warnings/use-map-time';

const POLL_INTERVAL_MS = MS_PER_MINUTE;

/** A feed with its unexpired `items`, a list that keeps its identity while its items do. */
export interface ItemFeed<Item> extends FeedState<Item[]> {
  items: Item[];
}

/** A product that is absent or expired is `unavailable`, which differs from one without areas. */
export function useOutlook(product: OutlookProduct, isEnabled = true): FeedState<Outlook> {
  'use memo';
  const feed = useFeed(OUTLOOKS_ENDPOINT, { intervalMs: POLL_INTERVAL_MS, isEnabled });
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const value = selectOutlook(feed.value ?? [], product, nowMs);
  if (!value && feed.freshness !== 'loading') return { ...feed, value, freshness: 'unavailable' };
  return { ...feed, value, freshness: value?.isStale ? 'stale' : feed.freshness };
}

export function useDiscussions(isEnabled = true): ItemFeed<Discussion> {
  'use memo';
  const feed = useFeed(DISCUSSIONS_ENDPOINT, { intervalMs: POLL_INTERVAL_MS, isEnabled });
  const selectItems = useShallow((nowMs: number) =>
    (feed.value ?? []).filter(({ expiryTimeMs }) => nowMs < expiryTimeMs),
  );
  return { ...feed, items: selectItems(useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS)) };
}

export function useWatches(): ItemFeed<Warning> {
  const feed = useFeed(ACTIVE_WARNINGS_ENDPOINT, { intervalMs: POLL_INTERVAL_MS });
  const selectItems = useShallow((nowMs: number) =>
    selectActiveWarnings(feed.value ?? [], nowMs).filter(isWatch),
  );
  return { ...feed, items: selectItems(useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS)) };
}
