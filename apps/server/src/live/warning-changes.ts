import { hash } from 'node:crypto';

import type { ServerContext } from '../context.ts';
import type { Feed, FeedSnapshot } from '../feeds/feed.ts';
import type { WarningState } from '../warnings/warning-feeds.ts';
import type { WarningSource } from '../warnings/warning-source.ts';
import type { SocketHub } from './socket-hub.ts';

/** Published after every poll, with a hash of its outcome and of the warnings in force. */
const WARNINGS_TOPIC = 'warnings';

function hashSnapshot({ value, hasError }: FeedSnapshot<WarningState>): string {
  return hash('sha256', JSON.stringify([hasError, value?.unendedVersions]));
}

/** Tells this process's viewers when a shared or a local poll has changed the warnings. */
export function broadcastWarningChanges(
  { notifications, logger }: ServerContext,
  warningFeed: Feed<WarningState>,
  warningSource: WarningSource,
  hub: SocketHub,
): void {
  async function publishHash(): Promise<void> {
    await notifications.publish(WARNINGS_TOPIC, hashSnapshot(await warningFeed.getSnapshot()));
  }
  warningFeed.addPollListener(() => {
    publishHash().catch((error: unknown) => logger.warn({ err: error }, 'Warning hash failed'));
  });

  let previousHash: string | undefined;
  function broadcastIfChanged(warningsHash: string): void {
    if (warningsHash !== previousHash) hub.broadcastMessage({ type: 'warnings-changed' });
    previousHash = warningsHash;
  }
  notifications.subscribe(WARNINGS_TOPIC, broadcastIfChanged);
  warningSource.addLocalPollListener((snapshot) => broadcastIfChanged(hashSnapshot(snapshot)));
}
