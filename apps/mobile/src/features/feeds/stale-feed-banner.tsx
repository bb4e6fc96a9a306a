import { Banner } from '../../ui/banner';
import { useFormat } from '../settings/use-format';
import type { FeedState } from './use-feed';
import { useCurrentTimeMs } from '../../services/use-current-time';

interface StaleFeedBannerProps {
  feed: FeedState<unknown>;
  /** What the feed holds, in lower case: "warnings". */
  subject: string;
}

/** Renders nothing unless the feed is stale. */
export function StaleFeedBanner({ feed, subject }: StaleFeedBannerProps) {
  const { formatAge } = useFormat();
  const nowMs = useCurrentTimeMs();
  if (feed.freshness !== 'stale' || feed.lastSuccessTimeMs === null) return null;
  return (
    <Banner
      tone="caution"
      message={`Stale: ${subject} last updated ${formatAge(nowMs - feed.lastSuccessTimeMs)}.`}
      action={{ label: 'Retry', onPress: () => void feed.refetchValue() }}
    />
  );
}
