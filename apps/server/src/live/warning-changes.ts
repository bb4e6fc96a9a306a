import { hash } from 'node:crypto';

import type { ServerContext } from '../context.ts';
import type { Feed } from '../feeds/feed.ts';
import type { WarningState } from '../warnings/warning-feeds.ts';
import type { SocketHub } from './socket-hub.ts';

/** Published after every poll, with a hash of its outcome and of the warnings in force. */
const WARNINGS_TOPIC = 'warnings';

/** Tells the viewers in every process when a poll in any process has changed the warnings. */
export function broadcastWarningChanges(
  { notifications, logger }: ServerContext,
  warningFeed: Feed<WarningState>,
  hub: SocketHub,
): void {
  async function publishHash(): Promise<void> {
    const { value, hasError } = await warningFeed.getSnapshot();
    const warningsHash = hash('sha256', JSON.stringify([hasError, value?.unendedVersions]));
    await notifications.publish(WARNINGS_TOPIC, warningsHash);
  }
  warningFeed.addPollListener(() => {
    publishHash().catch((error: unknown) => logger.warn({ err: error }, 'Warning hash failed'));
  });

  let previousHash: string | undefined;
  notifications.subscribe(WARNINGS_TOPIC, (warningsHash) => {
    if (warningsHash !== previousHash) hub.broadcastMessage({ type: 'warnings-changed' });
    previousHash = warningsHash;
  });
}
