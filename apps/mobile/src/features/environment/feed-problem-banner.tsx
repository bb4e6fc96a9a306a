import { Banner } from '../../ui/banner';
import type { FeedState } from '../feeds/use-feed';

/** One banner for all of `feeds` that are stale or unavailable. Each key is a plural noun. */
export function FeedProblemBanner({ feeds }: { feeds: Record<string, FeedState<unknown>> }) {
  const failedFeeds = Object.entries(feeds).filter(
    ([, { freshness }]) => freshness === 'stale' || freshness === 'unavailable',
  );
  if (failedFeeds.length === 0) return null;

  const subjects = failedFeeds.map(([subject]) => subject).join(' or ');
  const refetchFeeds = () => failedFeeds.forEach(([, feed]) => void feed.refetchValue());
  return (
    <Banner
      tone="caution"
      message={`Can’t update ${subjects}. Some may be missing.`}
      action={{ label: 'Retry', onPress: refetchFeeds }}
    />
  );
}
