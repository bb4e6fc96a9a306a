import { isFeedStale } from '@tornado/model/feed';
import { selectActiveWarnings, type Warning } from '@tornado/model/warning';
import { Expo } from 'expo-server-sdk';

import type { ServerContext } from '../context.ts';
import type { Feed } from '../feeds/feed.ts';
import type { WarningState } from '../warnings/warning-feeds.ts';
import type { DeliveryStore, Recipient } from './delivery-store.ts';
import {
  DEAD_TOKEN_ERROR_CODE,
  getPushErrorCode,
  MAX_REQUESTS_PER_SECOND,
  type ExpoPushClient,
} from './expo-push-client.ts';
import { createPushMessage } from './push-message.ts';
import type { SubscriptionStore } from './subscription-store.ts';

const CHUNK_SIZE = Expo.pushNotificationChunkSizeLimit;
/** One second of sending. */
const BATCH_SIZE = CHUNK_SIZE * MAX_REQUESTS_PER_SECOND;

export interface PushContext extends Pick<ServerContext, 'clock' | 'logger'> {
  warningFeed: Feed<WarningState>;
  client: ExpoPushClient;
  subscriptions: SubscriptionStore;
  deliveries: DeliveryStore;
}

/**
 * Notifies every install that is owed a notification. Each round reads the warnings again and sends
 * one batch of each, so a large audience neither delays a newer warning nor outlasts a cancellation.
 */
export async function sendWarningPushes(context: PushContext, signal: AbortSignal): Promise<void> {
  let hasMoreRecipients = true;
  while (hasMoreRecipients && !signal.aborted) {
    hasMoreRecipients = false;
    for (const warning of await listPushableWarnings(context)) {
      const nowMs = context.clock.getTimeMs();
      if (signal.aborted || nowMs >= warning.endTimeMs) continue;

      const recipients = await context.deliveries.claimRecipients(warning, BATCH_SIZE, nowMs);
      const chunks = Map.groupBy(recipients, (_, index) => Math.floor(index / CHUNK_SIZE));
      const failures = await Promise.all(
        chunks.values().map((chunk) => sendChunk(context, warning, chunk)),
      );
      const hasProgressed = failures.flat().length < recipients.length;
      if (recipients.length === BATCH_SIZE && hasProgressed) hasMoreRecipients = true;
    }
  }
}

/** A warning that the NWS no longer lists, or a stale list, may hide a cancellation. */
async function listPushableWarnings({ warningFeed, clock }: PushContext): Promise<Warning[]> {
  const { value, lastSuccessTimeMs } = await warningFeed.getSnapshot();
  const nowMs = clock.getTimeMs();
  // One failed poll must not interrupt a delivery, so only the age counts.
  if (!value || isFeedStale({ lastSuccessTimeMs, hasError: false }, nowMs)) return [];
  return selectActiveWarnings(value.unendedVersions, nowMs).filter(({ id }) =>
    value.confirmedIds.includes(id),
  );
}

/** Returns the recipients whose delivery failed. The next run tries them again. */
async function sendChunk(
  { client, clock, logger, deliveries, subscriptions }: PushContext,
  warning: Warning,
  recipients: Recipient[],
): Promise<Recipient[]> {
  const ticketsByToken = await client.sendMessages(
    recipients.map((recipient) => createPushMessage(warning, recipient, clock.getTimeMs())),
  );

  const ticketIdsByInstallKey = new Map<string, string>();
  const deadTokens: string[] = [];
  const failures: (Recipient & { errorCode: string | null })[] = [];
  for (const recipient of recipients) {
    const ticket = ticketsByToken.get(recipient.pushToken)!;
    const errorCode = getPushErrorCode(ticket);
    if (ticket.status === 'ok') ticketIdsByInstallKey.set(recipient.installKey, ticket.id);
    else if (errorCode === DEAD_TOKEN_ERROR_CODE) deadTokens.push(recipient.pushToken);
    else failures.push({ ...recipient, errorCode });
  }

  await deliveries.releaseClaims(warning, failures);
  await deliveries.saveTickets(warning, ticketIdsByInstallKey);
  await subscriptions.deleteByTokens(deadTokens);
  if (failures[0]) {
    const { errorCode } = failures[0];
    logger.error(
      { warningId: warning.id, errorCode, failureCount: failures.length },
      'Push failed',
    );
  }
  return failures;
}
